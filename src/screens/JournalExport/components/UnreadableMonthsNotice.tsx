import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { useStoreSelector } from '../../../hooks/store';
import { selectUnreadableMonths } from '../../../redux/selectors/runtime';
import { formatMonth } from '../../../utils/dateFormats';
import { formatList } from '../../../utils/textFormats';

export function UnreadableMonthsNotice() {
  const unreadableMonths = useStoreSelector(selectUnreadableMonths);
  if (unreadableMonths.length === 0) {
    return null;
  }
  return (
    <NoticeBanner
      icon={TriangleAlertIcon}
      title={`Exports leave out ${formatList(unreadableMonths.map(formatMonth))}`}
      message="That part of your diary couldn’t be read."
    />
  );
}
