import { keyBy } from 'es-toolkit/array';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronsLeftIcon from 'lucide-react-native/icons/chevrons-left';
import ChevronsRightIcon from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Sheet } from '../../../components/Dialog/Sheet';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { MAX_FONT_SCALES } from '../../../constants/theme';
import { WEEKDAYS } from '../../../constants/weekdays';
import { useStoreSelector } from '../../../hooks/store';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectToday } from '../../../redux/selectors/deviceTime';
import { selectCalendarDays, selectFirstSession } from '../../../redux/selectors/diary';
import type { LocalDate } from '../../../types/time';
import { formatMonth } from '../../../utils/dateFormats';
import {
  addDays,
  addMonths,
  clampMonth,
  getLocalMonth,
  getMonthRange,
  getWeekStart,
  listDates,
} from '../../../utils/localDates';
import { formatCount } from '../../../utils/textFormats';
import { CalendarDay } from './CalendarDay';
import { useStyles } from './CalendarSheet.styles';

/** Six weeks hold any month. A constant height keeps the buttons still between months. */
const GRID_DAY_COUNT = 42;

interface Props {
  catId: string | null;
  initialDate: LocalDate | null;
  /** Receives null for today. */
  onSelect(date: LocalDate | null): void;
  onClose(): void;
}

export function CalendarSheet({ catId, initialDate, onSelect, onClose }: Props) {
  const styles = useStyles();
  const today = useStoreSelector(selectToday);
  const firstMonth = getLocalMonth(useStoreSelector(selectFirstSession)?.localStartAt ?? today);
  const currentMonth = getLocalMonth(today);
  const [month, setMonth] = useState(getLocalMonth(initialDate ?? today));
  const playDays = useStoreSelector(state => selectCalendarDays(state, catId, month));
  const playDaysByDate = keyBy(playDays, day => day.date);
  const gridStart = getWeekStart(getMonthRange(month).startDate);
  const isFirstMonth = month <= firstMonth;
  const isCurrentMonth = month >= currentMonth;
  useAnnouncement(formatMonth(month));

  const moveByMonths = (monthCount: number) =>
    setMonth(clampMonth(addMonths(month, monthCount), firstMonth, currentMonth));

  return (
    <Sheet title="Jump to a day" onClose={onClose}>
      <Row>
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous month"
          disabled={isFirstMonth}
          onPress={() => moveByMonths(-1)}
        />
        <Fill accessible>
          <ThemedText variant="cardTitle" isCentered>
            {formatMonth(month)}
          </ThemedText>
          <ThemedText variant="detail" color="mutedText" isCentered>
            {formatCount(playDays.length, 'play day')}
          </ThemedText>
        </Fill>
        <IconButton
          icon={ChevronRightIcon}
          label="Next month"
          disabled={isCurrentMonth}
          onPress={() => moveByMonths(1)}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.map(({ name }) => (
          <ThemedText
            key={name}
            aria-hidden
            variant="caption"
            color="mutedText"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALES.grid}
            style={styles.weekday}
          >
            {name.slice(0, 3)}
          </ThemedText>
        ))}
        {listDates({ startDate: gridStart, endDate: addDays(gridStart, GRID_DAY_COUNT - 1) }).map(
          date => (
            <View key={date} style={styles.cell}>
              {getLocalMonth(date) === month && (
                <CalendarDay
                  date={date}
                  today={today}
                  playDay={playDaysByDate[date]}
                  onPress={() => onSelect(date === today ? null : date)}
                />
              )}
            </View>
          ),
        )}
      </View>
      {firstMonth <= addMonths(currentMonth, -12) && (
        <Row wraps isSpread gap={0}>
          <Button
            label="Previous year"
            icon={ChevronsLeftIcon}
            variant="link"
            isCompact
            disabled={isFirstMonth}
            onPress={() => moveByMonths(-12)}
            style={styles.yearButton}
          />
          <Button
            label="Next year"
            icon={ChevronsRightIcon}
            variant="link"
            isCompact
            disabled={isCurrentMonth}
            onPress={() => moveByMonths(12)}
            style={[styles.yearButton, styles.nextYearButton]}
          />
        </Row>
      )}
    </Sheet>
  );
}
