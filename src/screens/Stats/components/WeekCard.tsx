import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { useStoreSelector } from '../../../hooks/store';
import { selectCats } from '../../../redux/selectors/cats';
import { selectToday } from '../../../redux/selectors/deviceTime';
import { selectWeekStats } from '../../../redux/selectors/stats';
import type { LocalDate } from '../../../types/time';
import { formatLongDate } from '../../../utils/dateFormats';
import { formatNumber } from '../../../utils/textFormats';
import { describeDayMinutes } from '../chartData';
import { CatTotals } from './CatTotals';
import { useStyles } from './WeekCard.styles';
import { WeekChangeBadge } from './WeekChangeBadge';
import { WeekChart } from './WeekChart';

export function WeekCard({ weekStart }: { weekStart: LocalDate }) {
  const styles = useStyles();
  const today = useStoreSelector(selectToday);
  const { days, totalMin, minutesByCat } = useStoreSelector(state =>
    selectWeekStats(state, weekStart),
  );
  const cats = useStoreSelector(selectCats).filter(cat => !cat.archived || cat.id in minutesByCat);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedDay = days.find(day => day.date === selectedDate);

  return (
    <Card>
      <Row wraps isSpread gap={4}>
        <ThemedText variant="headline">
          {formatNumber(totalMin)}{' '}
          <ThemedText variant="strong" color="mutedText" style={styles.unit}>
            min
          </ThemedText>
        </ThemedText>
        <WeekChangeBadge weekStart={weekStart} />
      </Row>
      <WeekChart
        cats={cats}
        days={days}
        today={today}
        selectedDate={selectedDate}
        onSelect={date => setSelectedDate(date === selectedDate ? null : date)}
      />
      {selectedDay && (
        <View accessible style={styles.dayValues}>
          <ThemedText variant="detailStrong">{formatLongDate(selectedDay.date, today)}</ThemedText>
          <ThemedText variant="detail">{describeDayMinutes(selectedDay, cats)}</ThemedText>
        </View>
      )}
      <CatTotals cats={cats} minutesByCat={minutesByCat} />
    </Card>
  );
}
