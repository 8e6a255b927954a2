import MoonIcon from 'lucide-react-native/icons/moon';
import TrashIcon from 'lucide-react-native/icons/trash';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Choice } from '../../../components/Choice/Choice';
import { SwitchTrack } from '../../../components/Choice/SwitchTrack';
import { ErrorMessage } from '../../../components/ErrorMessage/ErrorMessage';
import { IconTile } from '../../../components/IconTile/IconTile';
import { SLOT_TILES } from '../../../components/IconTile/slotTiles';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { Chevron } from '../../../components/ListRow/Chevron';
import { DateTimeField } from '../../../components/Picker/DateTimeField';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { MAX_FONT_SCALES } from '../../../constants/theme';
import { isInQuietHours } from '../../../domain/reminders/quietHours';
import { isMissingWeekday } from '../../../domain/reminders/slots';
import { useStoreSelector } from '../../../hooks/store';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectSettings } from '../../../redux/selectors/settings';
import type { ReminderSlot } from '../../../types/reminder';
import { useStyles } from './SlotCard.styles';
import { WeekdayChips } from './WeekdayChips';

interface Props {
  label: string;
  slot: ReminderSlot;
  onChange(changes: Partial<ReminderSlot>): void;
  onRemove(): void;
}

export function SlotCard({ label, slot, onChange, onRemove }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const settings = useStoreSelector(selectSettings);
  const formatTime = useTimeFormatter();
  const isSuppressed = slot.enabled && settings.quietEnabled && isInQuietHours(slot.time, settings);

  return (
    <Card style={styles.card}>
      <Row>
        <IconTile {...SLOT_TILES[slot.kind]} />
        <Fill>
          <DateTimeField
            mode="time"
            label={`${label} time`}
            value={slot.time}
            valueText={formatTime(slot.time)}
            onChange={time => onChange({ time })}
          >
            <ThemedText variant="detail" color="mutedText">
              {label}
            </ThemedText>
            <Row gap={4}>
              <ThemedText
                variant="sectionTitle"
                maxFontSizeMultiplier={MAX_FONT_SCALES.title}
                color={slot.enabled ? 'text' : 'mutedText'}
              >
                {formatTime(slot.time)}
              </ThemedText>
              <Chevron kind="picker" />
            </Row>
          </DateTimeField>
        </Fill>
        <Choice
          role="switch"
          aria-label={`${label} reminder`}
          isSelected={slot.enabled}
          onPress={() => onChange({ enabled: !slot.enabled })}
          style={styles.switch}
        >
          <SwitchTrack isOn={slot.enabled} />
        </Choice>
      </Row>
      {slot.enabled && (
        <WeekdayChips
          slotLabel={label}
          weekdays={slot.weekdays}
          onChange={weekdays => onChange({ weekdays })}
        />
      )}
      {isMissingWeekday(slot) && (
        <ErrorMessage message="Pick at least one day, or turn this reminder off." />
      )}
      {isSuppressed && (
        <Row gap={8} style={styles.quietNotice}>
          <MoonIcon color={colors.onNotice} size={18} />
          <Fill>
            <ThemedText variant="detail" color="onNotice">
              This time is in your quiet hours, so it won’t ring.
            </ThemedText>
          </Fill>
        </Row>
      )}
      {slot.kind === 'custom' && (
        <Button
          aria-label={`Remove ${label}`}
          label="Remove"
          icon={TrashIcon}
          variant="link"
          isCompact
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
