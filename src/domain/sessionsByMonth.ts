import { groupBy } from 'es-toolkit/array';
import { mapValues, pickBy } from 'es-toolkit/object';
import type { Session, SessionsByMonth } from '../types/session';
import { getLocalMonth } from '../utils/localDates';

// Every function here keeps the array of an unchanged month. Storage writes only the months whose
// array changed, and queries are memoized on these arrays.

function compareNewestFirst(first: Session, second: Session): number {
  if (first.localStartAt === second.localStartAt) {
    return 0;
  }
  return first.localStartAt > second.localStartAt ? -1 : 1;
}

export function groupSessionsByMonth(sessions: readonly Session[]): SessionsByMonth {
  return addSessions({}, sessions);
}

export function addSessions(
  sessionsByMonth: SessionsByMonth,
  sessions: readonly Session[],
): SessionsByMonth {
  const addedByMonth = groupBy(sessions, session => getLocalMonth(session.localStartAt));
  const changedMonths = mapValues(addedByMonth, (addedSessions, month) =>
    [...addedSessions, ...(sessionsByMonth[month] ?? [])].sort(compareNewestFirst),
  );
  return { ...sessionsByMonth, ...changedMonths };
}

function omitEmptyMonths(sessionsByMonth: SessionsByMonth): SessionsByMonth {
  return pickBy(sessionsByMonth, sessions => sessions.length > 0) as SessionsByMonth;
}

export function removeSession(sessionsByMonth: SessionsByMonth, session: Session): SessionsByMonth {
  const month = getLocalMonth(session.localStartAt);
  const remainingSessions = (sessionsByMonth[month] ?? []).filter(({ id }) => id !== session.id);
  return omitEmptyMonths({ ...sessionsByMonth, [month]: remainingSessions });
}

/** A session whose start is unchanged keeps its index among the sessions of the same minute. */
export function replaceSession(
  sessionsByMonth: SessionsByMonth,
  previousSession: Session,
  session: Session,
): SessionsByMonth {
  if (session.localStartAt !== previousSession.localStartAt) {
    return addSessions(removeSession(sessionsByMonth, previousSession), [session]);
  }
  const month = getLocalMonth(session.localStartAt);
  const sessions = (sessionsByMonth[month] ?? []).map(storedSession =>
    storedSession.id === session.id ? session : storedSession,
  );
  return { ...sessionsByMonth, [month]: sessions };
}

export function removeCatSessions(
  sessionsByMonth: SessionsByMonth,
  catId: string,
): SessionsByMonth {
  return omitEmptyMonths(
    mapValues(sessionsByMonth, sessions => {
      const remainingSessions = sessions.filter(session => session.catId !== catId);
      return remainingSessions.length === sessions.length ? sessions : remainingSessions;
    }),
  );
}
