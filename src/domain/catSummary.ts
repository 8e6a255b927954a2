import { groupBy, orderBy } from 'es-toolkit/array';
import { TOYS, type Session, type SessionsByMonth, type Toy } from '../types/session';
import type { LocalDate } from '../types/time';
import { filterByCat, listCatSessions, listSessionsInRange, sumMinutes } from './sessionQueries';
import { calculateBestStreak, calculateStreak, listPlayDates } from './streaks';

const MIN_SESSIONS_PER_COMPARED_TOY = 5;

interface TodaySummary {
  totalMin: number;
  sessionCount: number;
  streak: number;
}

export interface ZoomiesToy {
  toy: Toy;
  zoomiesCount: number;
  sessionCount: number;
}

interface LifetimeSummary {
  totalMin: number;
  sessionCount: number;
  bestStreak: number;
  zoomiesToy: ZoomiesToy | null;
  sessionsWithPhoto: Session[];
}

export function summarizeToday(
  sessionsByMonth: SessionsByMonth,
  catId: string,
  today: LocalDate,
): TodaySummary {
  const sessions = filterByCat(
    listSessionsInRange(sessionsByMonth, { startDate: today, endDate: today }),
    catId,
  );
  return {
    totalMin: sumMinutes(sessions),
    sessionCount: sessions.length,
    streak: calculateStreak(listPlayDates(sessionsByMonth, catId), today),
  };
}

/** Returns the toy with the highest share of zoomies, once two toys have enough sessions to compare. */
function findZoomiesToy(sessions: readonly Session[]): ZoomiesToy | null {
  const sessionsByToy: Partial<Record<Toy, Session[]>> = groupBy(sessions, session => session.toy);
  const candidates = TOYS.map(toy => {
    const toySessions = sessionsByToy[toy] ?? [];
    const zoomiesCount = toySessions.filter(({ mood }) => mood === 'zoomies').length;
    return { toy, zoomiesCount, sessionCount: toySessions.length };
  }).filter(({ sessionCount }) => sessionCount >= MIN_SESSIONS_PER_COMPARED_TOY);

  const getZoomiesShare = ({ zoomiesCount, sessionCount }: ZoomiesToy) =>
    zoomiesCount / sessionCount;
  const [topCandidate] = orderBy(candidates, [getZoomiesShare, 'zoomiesCount'], ['desc', 'desc']);
  const hasZoomies = topCandidate !== undefined && topCandidate.zoomiesCount > 0;
  return candidates.length >= 2 && hasZoomies ? topCandidate : null;
}

export function summarizeLifetime(
  sessionsByMonth: SessionsByMonth,
  catId: string,
): LifetimeSummary {
  const sessions = listCatSessions(sessionsByMonth, catId);
  return {
    totalMin: sumMinutes(sessions),
    sessionCount: sessions.length,
    bestStreak: calculateBestStreak(listPlayDates(sessionsByMonth, catId)),
    zoomiesToy: findZoomiesToy(sessions),
    sessionsWithPhoto: sessions.filter(session => session.photoUri !== null),
  };
}
