import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import PawPrintIcon from 'lucide-react-native/icons/paw-print';
import { Card } from '../../../components/Card/Card';
import { LinkRow } from '../../../components/ListRow/LinkRow';
import { useStoreSelector } from '../../../hooks/store';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectCat } from '../../../redux/selectors/cats';
import { selectTimeZone } from '../../../redux/selectors/deviceTime';
import { selectIsPlaytimeDue, selectUnansweredPlaytime } from '../../../redux/selectors/reminders';
import { toTimeOfDay } from '../../../utils/timeZones';

export function UnansweredPlaytimeCard({ catId }: { catId: string | null }) {
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const timeZone = useStoreSelector(selectTimeZone);
  const playtime = useStoreSelector(state => selectUnansweredPlaytime(state, catId), isEqual);
  const isDue = useStoreSelector(state => selectIsPlaytimeDue(state, catId));
  const cat = useStoreSelector(state => selectCat(state, playtime?.catId));
  if (playtime === null || cat === undefined) {
    return null;
  }

  const time = formatTime(toTimeOfDay(playtime.playtimeAt, timeZone));
  const prefill = { catIds: [cat.id], startAt: playtime.playtimeAt, reminderTargets: [playtime] };
  return (
    <Card hasListRows>
      <LinkRow
        icon={PawPrintIcon}
        title={isDue ? 'It’s playtime' : `Did you play at ${time}?`}
        detail={`Log it for ${cat.name}`}
        onPress={() => navigation.navigate('LogSession', prefill)}
      />
    </Card>
  );
}
