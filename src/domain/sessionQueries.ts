import { sumBy } from 'es-toolkit/math';
import { weakMapMemoize } from 'reselect';
import type { Session, SessionsByMonth } from '../types/session';
import type { DateRange, LocalMonth } from '../types/time';
import { getLocalMonth, joinDateAndTime } from '../utils/localDates';

interface MonthEntry {
  month: LocalMonth;
  sessions: readonly Session[];
}

// Every list that this module returns is sorted newest first.

export const listMonths = weakMapMemoize((sessionsByMonth: SessionsByMonth): MonthEntry[] =>
  Object.entries(sessionsByMonth)
    .map(([month, sessions]) => ({ month, sessions }))
    .sort((first, second) => (first.month > second.month ? -1 : 1)),
);

export function listAllSessions(sessionsByMonth: SessionsByMonth): Session[] {
  return listMonths(sessionsByMonth).flatMap(({ sessions }) => sessions);
}

export const filterByCat = weakMapMemoize((sessions: readonly Session[], catId: string | null) =>
  catId === null ? sessions : sessions.filter(session => session.catId === catId),
);

export const listCatSessions = weakMapMemoize((sessionsByMonth: SessionsByMonth, catId: string) =>
  listMonths(sessionsByMonth).flatMap(({ sessions }) => filterByCat(sessions, catId)),
);

export function listSessionsInRange(
  sessionsByMonth: SessionsByMonth,
  { startDate, endDate }: DateRange,
): Session[] {
  const [startMonth, endMonth] = [getLocalMonth(startDate), getLocalMonth(endDate)];
  const lastMinute = joinDateAndTime(endDate, '23:59');
  return listMonths(sessionsByMonth)
    .filter(({ month }) => month >= startMonth && month <= endMonth)
    .flatMap(({ sessions }) =>
      sessions.filter(
        ({ localStartAt }) => localStartAt >= startDate && localStartAt <= lastMinute,
      ),
    );
}

/** Returns the newest session that satisfies `predicate`. */
export function findSession(
  sessionsByMonth: SessionsByMonth,
  predicate: (session: Session) => boolean,
): Session | undefined {
  for (const { sessions } of listMonths(sessionsByMonth)) {
    const match = sessions.find(predicate);
    if (match) {
      return match;
    }
  }
  return undefined;
}

export function findLatestSession(
  sessionsByMonth: SessionsByMonth,
  catId: string,
): Session | undefined {
  return findSession(sessionsByMonth, session => session.catId === catId);
}

/** Counts the sessions of `catId`, or of every cat when it is null. */
export function countSessions(sessionsByMonth: SessionsByMonth, catId: string | null): number {
  return sumBy(Object.values(sessionsByMonth), sessions => filterByCat(sessions, catId).length);
}

export function sumMinutes(sessions: readonly Session[]): number {
  return sumBy(sessions, session => session.durationMin);
}
