import { sumBy } from 'es-toolkit/math';
import { weakMapMemoize } from 'reselect';
import type { Session, SessionsByMonth } from '../types/session';
import type { DateRange, LocalDate, LocalMonth } from '../types/time';
import { getLocalDate, getLocalMonth, joinDateAndTime } from '../utils/localDates';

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

/** Joins the items of every month with `concat`, which copies many times faster than `flatMap`. */
export function collectFromMonths<Item>(
  sessionsByMonth: SessionsByMonth,
  listItems: (sessions: readonly Session[]) => readonly Item[],
): Item[] {
  const itemLists = listMonths(sessionsByMonth).map(({ sessions }) => listItems(sessions));
  return ([] as Item[]).concat(...itemLists);
}

export function listAllSessions(sessionsByMonth: SessionsByMonth): Session[] {
  return collectFromMonths(sessionsByMonth, sessions => sessions);
}

export const filterByCat = weakMapMemoize((sessions: readonly Session[], catId: string | null) =>
  catId === null ? sessions : sessions.filter(session => session.catId === catId),
);

export function listCatSessions(sessionsByMonth: SessionsByMonth, catId: string): Session[] {
  return collectFromMonths(sessionsByMonth, sessions => filterByCat(sessions, catId));
}

/** Returns each cat's distinct days in `sessions`, which is sorted newest first. */
export const groupPlayDatesByCat = weakMapMemoize((sessions: readonly Session[]) => {
  // Searching a few ids is faster than hashing the id of every session.
  const catIds: string[] = [];
  const dateLists: LocalDate[][] = [];
  let date: LocalDate | undefined;
  sessions.forEach(({ catId, localStartAt }) => {
    if (date === undefined || localStartAt < date) {
      date = getLocalDate(localStartAt);
    }
    const dates = dateLists[catIds.indexOf(catId)];
    if (dates === undefined) {
      catIds.push(catId);
      dateLists.push([date]);
    } else if (dates[dates.length - 1] !== date) {
      dates.push(date);
    }
  });
  return new Map(catIds.map((catId, index) => [catId, dateLists[index]]));
});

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

export const findLatestSession = weakMapMemoize(
  (sessionsByMonth: SessionsByMonth, catId: string) => {
    const latestMonth = listMonths(sessionsByMonth).find(({ sessions }) =>
      groupPlayDatesByCat(sessions).has(catId),
    );
    return latestMonth?.sessions.find(session => session.catId === catId);
  },
);

/** Counts the sessions of `catId`, or of every cat when it is null. */
export function countSessions(sessionsByMonth: SessionsByMonth, catId: string | null): number {
  return sumBy(Object.values(sessionsByMonth), sessions => filterByCat(sessions, catId).length);
}

export function sumMinutes(sessions: readonly Session[]): number {
  return sumBy(sessions, session => session.durationMin);
}
