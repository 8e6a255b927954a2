import type { Session, SessionsByMonth } from '../types/session';
import type { DateRange, LocalDate } from '../types/time';
import { addMonths, getLocalDate, getLocalMonth } from '../utils/localDates';
import { parseSearchWords, searchSessions } from './search';
import { filterByCat, listMonths, listSessionsInRange } from './sessionQueries';

export const PAGE_SESSION_COUNT = 60;

const MEMORY_AGES = [
  { age: 'year', monthCount: 12 },
  { age: 'month', monthCount: 1 },
] as const;

export interface DiaryDay {
  date: LocalDate;
  totalMin: number;
  sessions: Session[];
}

export interface DiaryFilter {
  /** Null includes every cat. */
  catId: string | null;
  query: string;
  /** The latest day to include. Null includes every day. */
  endDate: LocalDate | null;
}

interface DiaryMemory {
  age: 'year' | 'month';
  session: Session;
}

/** Groups `sessions`, which are sorted by `localStartAt` in either direction, keeping their order. */
export function groupIntoDays(sessions: readonly Session[]): DiaryDay[] {
  const days: DiaryDay[] = [];
  let day: DiaryDay | undefined;
  for (const session of sessions) {
    const date = getLocalDate(session.localStartAt);
    if (day?.date !== date) {
      day = { date, totalMin: 0, sessions: [] };
      days.push(day);
    }
    day.totalMin += session.durationMin;
    day.sessions.push(session);
  }
  return days;
}

/** Returns the days with play in `range`, newest first. */
export function listDaysInRange(
  sessionsByMonth: SessionsByMonth,
  range: DateRange,
  catId: string | null,
): DiaryDay[] {
  return groupIntoDays(filterByCat(listSessionsInRange(sessionsByMonth, range), catId));
}

/**
 * Returns whole days that match `filter`, newest first, until they hold `sessionLimit` sessions.
 * Older months are not read, so the cost does not depend on the length of the diary.
 */
export function buildDiaryPage(
  sessionsByMonth: SessionsByMonth,
  { catId, query, endDate }: DiaryFilter,
  sessionLimit: number,
): { days: DiaryDay[]; hasMore: boolean } {
  const words = parseSearchWords(query);
  // A month is a prefix of its dates, so the same comparison serves both.
  const isIncluded = (monthOrDate: string) => endDate === null || monthOrDate <= endDate;
  const days: DiaryDay[] = [];
  let sessionCount = 0;

  for (const { sessions } of listMonths(sessionsByMonth).filter(({ month }) => isIncluded(month))) {
    const matches = filterByCat(searchSessions(sessions, words), catId);
    for (const day of groupIntoDays(matches).filter(({ date }) => isIncluded(date))) {
      if (sessionCount >= sessionLimit) {
        return { days, hasMore: true };
      }
      days.push(day);
      sessionCount += day.sessions.length;
    }
  }
  return { days, hasMore: false };
}

/** Returns the first day after `date` on which `catId`, or any cat when it is null, played. */
export function findNextPlayDate(
  sessionsByMonth: SessionsByMonth,
  date: LocalDate,
  catId: string | null,
): LocalDate | null {
  const laterMonths = listMonths(sessionsByMonth).filter(
    ({ month }) => month >= getLocalMonth(date),
  );
  for (const { sessions } of laterMonths.reverse()) {
    const laterDays = groupIntoDays(filterByCat(sessions, catId)).filter(day => day.date > date);
    const nextDay = laterDays.at(-1);
    if (nextDay) {
      return nextDay.date;
    }
  }
  return null;
}

/** Finds a session with a photo or note from a year or a month before `today`, in that order. */
export function findMemory(
  sessionsByMonth: SessionsByMonth,
  today: LocalDate,
  catId: string | null,
): DiaryMemory | null {
  for (const { age, monthCount } of MEMORY_AGES) {
    // A day number that the earlier month lacks gives a date on which no session starts.
    const date = today.replace(getLocalMonth(today), addMonths(getLocalMonth(today), -monthCount));
    const sessions = filterByCat(
      listSessionsInRange(sessionsByMonth, { startDate: date, endDate: date }),
      catId,
    );
    const session =
      sessions.find(({ photoUri }) => photoUri !== null) ??
      sessions.find(({ note }) => note !== '');
    if (session) {
      return { age, session };
    }
  }
  return null;
}
