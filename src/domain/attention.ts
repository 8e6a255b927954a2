import { sortBy } from 'es-toolkit/array';
import { HOUR_MS } from '../constants/durations';
import type { Cat } from '../types/cat';
import type { SessionsByMonth } from '../types/session';
import type { DeviceTime } from '../types/time';
import { getTrailingRange } from '../utils/localDates';
import { listActiveCats } from './cats';
import { filterByCat, findLatestSession, listSessionsInRange, sumMinutes } from './sessionQueries';

const RECENT_DAY_COUNT = 7;
const SINGLE_CAT_IDLE_MS = 48 * HOUR_MS;

interface CatNeedingAttention {
  cat: Cat;
  /** Minutes played today and in the six days before. */
  recentMin: number;
}

export function findCatNeedingAttention(
  cats: readonly Cat[],
  sessionsByMonth: SessionsByMonth,
  { now, today }: DeviceTime,
): CatNeedingAttention | null {
  const recentSessions = listSessionsInRange(
    sessionsByMonth,
    getTrailingRange(today, RECENT_DAY_COUNT),
  );
  const candidates = listActiveCats(cats).map(cat => ({
    cat,
    recentMin: sumMinutes(filterByCat(recentSessions, cat.id)),
    lastPlayedAt: findLatestSession(sessionsByMonth, cat.id)?.startAt,
  }));
  // The empty string sorts a cat that has never played before every other.
  const [leastPlayed] = sortBy(candidates, ['recentMin', ({ lastPlayedAt }) => lastPlayedAt ?? '']);
  if (leastPlayed === undefined) {
    return null;
  }

  const { cat, recentMin, lastPlayedAt } = leastPlayed;
  const idleMs = now - Date.parse(lastPlayedAt ?? cat.createdAt);
  return candidates.length > 1 || idleMs >= SINGLE_CAT_IDLE_MS ? { cat, recentMin } : null;
}
