import { chunk, keyBy } from 'es-toolkit/array';
import type { Cat } from '../types/cat';
import type { SessionsByMonth } from '../types/session';
import type { LocalDate } from '../types/time';
import { addDays, getWeekStart, listDates } from '../utils/localDates';
import { listDaysInRange } from './diary';

const WEEK_COUNT = 16;

export type PlayLevel = 'none' | 'belowGoal' | 'goalReached';

interface HeatmapDay {
  date: LocalDate;
  level: PlayLevel;
}

function getPlayLevel(playedMin: number, dailyGoalMin: number): PlayLevel {
  if (playedMin === 0) {
    return 'none';
  }
  return playedMin < dailyGoalMin ? 'belowGoal' : 'goalReached';
}

/** Returns the last 16 weeks, oldest first, each from Monday. The last one ends on `today`. */
export function buildHeatmap(
  sessionsByMonth: SessionsByMonth,
  today: LocalDate,
  cat: Cat,
): HeatmapDay[][] {
  const range = { startDate: addDays(getWeekStart(today), -7 * (WEEK_COUNT - 1)), endDate: today };
  const daysByDate = keyBy(listDaysInRange(sessionsByMonth, range, cat.id), day => day.date);
  const days = listDates(range).map(date => ({
    date,
    level: getPlayLevel(daysByDate[date]?.totalMin ?? 0, cat.dailyGoalMin),
  }));
  return chunk(days, 7);
}
