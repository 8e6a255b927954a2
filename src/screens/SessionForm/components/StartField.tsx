import ClockIcon from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Row } from '../../../components/Layout/Row';
import { DateTimeField } from '../../../components/Picker/DateTimeField';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { moveSessionStart, type SessionStart } from '../../../domain/sessionForm';
import { useStoreSelector } from '../../../hooks/store';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectTimeZone, selectToday } from '../../../redux/selectors/deviceTime';
import type { LocalDate, TimeOfDay } from '../../../types/time';
import { formatRelativeDate } from '../../../utils/dateFormats';
import { getLocalDate, getTimeOfDay, joinDateAndTime } from '../../../utils/localDates';
import { useStyles } from './StartField.styles';

interface Props {
  start: SessionStart;
  hasError: boolean;
  onChange(start: SessionStart): void;
}

export function StartField({ start, hasError, onChange }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const formatTime = useTimeFormatter();
  const today = useStoreSelector(selectToday);
  const timeZone = useStoreSelector(selectTimeZone);
  const date = getLocalDate(start.localStartAt);
  const time = getTimeOfDay(start.localStartAt);
  const dateText = formatRelativeDate(date, today);

  function changeStart(nextDate: LocalDate, nextTime: TimeOfDay) {
    onChange(moveSessionStart(start, joinDateAndTime(nextDate, nextTime), timeZone));
  }

  return (
    <Row wraps gap={0} style={[styles.field, hasError && styles.invalid]}>
      <DateTimeField
        mode="date"
        label="Start date"
        value={date}
        valueText={dateText}
        maximumDate={today}
        onChange={nextDate => changeStart(nextDate, time)}
        style={styles.segment}
      >
        {date === today && <ClockIcon color={colors.text} size={17} />}
        <ThemedText variant="detailStrong">{dateText}</ThemedText>
      </DateTimeField>
      <View style={styles.divider} />
      <DateTimeField
        mode="time"
        label="Start time"
        value={time}
        valueText={formatTime(time)}
        onChange={nextTime => changeStart(date, nextTime)}
        style={styles.segment}
      >
        <ThemedText variant="detailStrong">{formatTime(time)}</ThemedText>
      </DateTimeField>
    </Row>
  );
}
