import { groupBy, orderBy, uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { Session, SessionsByMonth, Toy } from '../types/session';
import type { LocalDate } from '../types/time';
import { addDays, getLocalDate, getWeekRange, listDates } from '../utils/localDates';
import { listSessionsInRange, sumMinutes } from './sessionQueries';

export interface PlayTotals {
  totalMin: number;
  /** Has no entry for a cat that did not play. */
  minutesByCat: Record<string, number>;
}

export interface DayStats extends PlayTotals {
  date: LocalDate;
}

interface WeekStats extends PlayTotals {
  /** Monday to Sunday. */
  days: DayStats[];
  topToy: Toy | null;
}

function calculateTotals(sessions: readonly Session[]): PlayTotals {
  const sessionsByCat = groupBy(sessions, session => session.catId);
  return { totalMin: sumMinutes(sessions), minutesByCat: mapValues(sessionsByCat, sumMinutes) };
}

/** Ranks by minutes, then session count, then latest use. `sessions` is sorted newest first. */
function findTopToy(sessions: readonly Session[]): Toy | null {
  const totalsByLatestUse = uniq(sessions.map(session => session.toy)).map(toy => {
    const toySessions = sessions.filter(session => session.toy === toy);
    return { toy, totalMin: sumMinutes(toySessions), sessionCount: toySessions.length };
  });
  return orderBy(totalsByLatestUse, ['totalMin', 'sessionCount'], ['desc', 'desc'])[0]?.toy ?? null;
}

export function calculateWeekStats(
  sessionsByMonth: SessionsByMonth,
  weekStart: LocalDate,
): WeekStats {
  const weekRange = getWeekRange(weekStart);
  const sessions = listSessionsInRange(sessionsByMonth, weekRange);
  const sessionsByDate = groupBy(sessions, session => getLocalDate(session.localStartAt));
  return {
    ...calculateTotals(sessions),
    days: listDates(weekRange).map(date => ({
      date,
      ...calculateTotals(sessionsByDate[date] ?? []),
    })),
    topToy: findTopToy(sessions),
  };
}

/** Returns the week's minutes up to `today`, less those of the same weekdays one week earlier. */
export function calculateWeekChange(
  sessionsByMonth: SessionsByMonth,
  weekStart: LocalDate,
  today: LocalDate,
): number {
  const weekEnd = getWeekRange(weekStart).endDate;
  const endDate = today < weekEnd ? today : weekEnd;
  const currentSessions = listSessionsInRange(sessionsByMonth, { startDate: weekStart, endDate });
  const previousSessions = listSessionsInRange(sessionsByMonth, {
    startDate: addDays(weekStart, -7),
    endDate: addDays(endDate, -7),
  });
  return sumMinutes(currentSessions) - sumMinutes(previousSessions);
}
