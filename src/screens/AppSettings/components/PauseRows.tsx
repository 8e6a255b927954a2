import CirclePauseIcon from 'lucide-react-native/icons/circle-pause';
import CirclePlayIcon from 'lucide-react-native/icons/circle-play';
import { DateTimeRow } from '../../../components/ListRow/DateTimeRow';
import { LinkRow } from '../../../components/ListRow/LinkRow';
import { useStoreSelector } from '../../../hooks/store';
import { selectToday } from '../../../redux/selectors/deviceTime';
import { selectResumeDate } from '../../../redux/selectors/reminders';
import { formatShortDate } from '../../../utils/dateFormats';
import { addDays } from '../../../utils/localDates';
import { useSettings } from '../useSettings';

export function PauseRows() {
  const { saveSettings } = useSettings();
  const today = useStoreSelector(selectToday);
  const resumeDate = useStoreSelector(selectResumeDate);
  const tomorrow = addDays(today, 1);
  return (
    <>
      <DateTimeRow
        icon={CirclePauseIcon}
        mode="date"
        label="Pause until"
        value={resumeDate ?? tomorrow}
        valueText={resumeDate === null ? 'Not paused' : formatShortDate(resumeDate, today)}
        minimumDate={tomorrow}
        onChange={pausedUntil => saveSettings({ pausedUntil })}
      />
      {resumeDate !== null && (
        <LinkRow
          icon={CirclePlayIcon}
          title="Resume now"
          onPress={() => saveSettings({ pausedUntil: null })}
        />
      )}
    </>
  );
}
