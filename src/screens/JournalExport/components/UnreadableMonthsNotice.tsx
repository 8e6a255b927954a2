import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { useStoreSelector } from '../../../hooks/store';
import { selectUnreadableMonths } from '../../../redux/selectors/runtime';
import { formatMonthList } from '../../../utils/dateFormats';

export function UnreadableMonthsNotice() {
  const unreadableMonths = useStoreSelector(selectUnreadableMonths);
  if (unreadableMonths.length === 0) {
    return null;
  }
  return (
    <NoticeBanner
      icon={TriangleAlertIcon}
      title={`Exports leave out ${formatMonthList(unreadableMonths)}`}
      message="That part of your diary couldn’t be read."
    />
  );
}
