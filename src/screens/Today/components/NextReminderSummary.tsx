import AlarmClockIcon from 'lucide-react-native/icons/alarm-clock';
import { View } from 'react-native';
import { SLOT_TILES } from '../../../components/IconTile/slotTiles';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { SLOT_LABELS } from '../../../constants/labels';
import { MAX_FONT_SCALES } from '../../../constants/theme';
import { summarizeCatNames } from '../../../domain/cats';
import type { NextReminder } from '../../../domain/reminders/nextReminder';
import { useStoreSelector } from '../../../hooks/store';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useClockValue } from '../../../hooks/useClockValue';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectTimeZone, selectToday } from '../../../redux/selectors/deviceTime';
import type { Cat } from '../../../types/cat';
import type { IsoDateTime } from '../../../types/time';
import { formatRelativeDate } from '../../../utils/dateFormats';
import { formatCountdown } from '../../../utils/durationFormats';
import { getLocalDate, getTimeOfDay } from '../../../utils/localDates';
import { toLocalDateTime } from '../../../utils/timeZones';
import { useStyles } from './NextPlaytimeHero.styles';

/** A separate component, so that a clock tick re-renders nothing else. */
function Countdown({ fireAt }: { fireAt: IsoDateTime }) {
  const styles = useStyles();
  const text = useClockValue(now => formatCountdown(Date.parse(fireAt) - now));
  return (
    <ThemedText
      variant="countdown"
      color="onTint"
      maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
      style={text.length > '1h 24m'.length && styles.longCountdown}
    >
      {text}
    </ThemedText>
  );
}

export function NextReminderSummary({
  reminder: { fireAt, kind },
  cats,
}: {
  reminder: NextReminder;
  cats: Cat[];
}) {
  const { colors } = useAppTheme();
  const formatTime = useTimeFormatter();
  const today = useStoreSelector(selectToday);
  const localFireAt = toLocalDateTime(fireAt, useStoreSelector(selectTimeZone));
  const date = getLocalDate(localFireAt);
  const Icon = kind === 'snooze' ? AlarmClockIcon : SLOT_TILES[kind].icon;
  const kindLabel = kind === 'snooze' ? 'Snoozed' : SLOT_LABELS[kind];
  const label = date === today && kind !== 'custom' ? kindLabel : formatRelativeDate(date, today);

  return (
    <View accessible>
      <ThemedText variant="strong" color="onTint">
        Next playtime in
      </ThemedText>
      <Countdown fireAt={fireAt} />
      <Row gap={5}>
        <Icon color={colors.onTint} size={18} />
        <Fill>
          <ThemedText variant="detailStrong" color="onTint">
            {label} · {formatTime(getTimeOfDay(localFireAt))}
          </ThemedText>
        </Fill>
      </Row>
      <ThemedText color="onTint">with {summarizeCatNames(cats)}</ThemedText>
    </View>
  );
}
