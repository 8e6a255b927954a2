import { compact } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import type { Cat } from '../../types/cat';
import type { Session, SessionsByMonth } from '../../types/session';
import type { DateRange } from '../../types/time';
import { formatNumber } from '../../utils/textFormats';
import { filterByCat, listSessionsInRange, sumMinutes } from '../sessionQueries';

// The whole HTML document is one string in memory, and Android stops a conversion after 30 seconds.
export const MAX_PDF_SESSIONS = 4000;
export const MAX_PDF_PHOTOS = 500;

export interface Journal {
  range: DateRange;
  /** The cats that have a session in the journal. */
  cats: Cat[];
  /** Sorted oldest first. */
  sessions: Session[];
  totalMin: number;
  photoCount: number;
}

interface ExceededLimit {
  unit: 'session' | 'photo';
  maxCount: number;
}

/** A null `catId` includes every cat, archived or not. */
export function buildJournal(
  cats: readonly Cat[],
  sessionsByMonth: SessionsByMonth,
  catId: string | null,
  range: DateRange,
): Journal {
  const existingCatIds = new Set(cats.map(cat => cat.id));
  const sessions = filterByCat(listSessionsInRange(sessionsByMonth, range), catId)
    .filter(session => existingCatIds.has(session.catId))
    .reverse();
  const playedCatIds = new Set(sessions.map(session => session.catId));
  return {
    range,
    cats: cats.filter(cat => playedCatIds.has(cat.id)),
    sessions,
    totalMin: sumMinutes(sessions),
    photoCount: sessions.filter(session => session.photoUri !== null).length,
  };
}

export function getSessionCat({ cats }: Journal, { catId }: Session): Cat {
  const sessionCat = cats.find(cat => cat.id === catId);
  if (sessionCat === undefined) {
    throw new Error(`No cat in the journal has id ${catId}`);
  }
  return sessionCat;
}

export function findExceededPdfLimit({ sessions, photoCount }: Journal): ExceededLimit | null {
  if (sessions.length > MAX_PDF_SESSIONS) {
    return { unit: 'session', maxCount: MAX_PDF_SESSIONS };
  }
  return photoCount > MAX_PDF_PHOTOS ? { unit: 'photo', maxCount: MAX_PDF_PHOTOS } : null;
}

/** Returns the figures on the cover, without those that are zero. */
export function listCoverTotals({ sessions, totalMin, photoCount }: Journal) {
  return Object.entries({ session: sessions.length, minute: totalMin, photo: photoCount })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => ({
      value: formatNumber(count),
      label: count === 1 ? unit : `${unit}s`,
    }));
}

/** "Pouncebook-Miso-2027-03-01-to-2027-03-07.pdf". Keeps a name's ASCII letters and digits only. */
export function getJournalFileName({ cats, range }: Journal, extension: string): string {
  const onlyCat = cats.length === 1 ? cats[0] : undefined;
  const nameWords = deburr(onlyCat?.name ?? '')
    .slice(0, MAX_NAME_LENGTH)
    .split(/[^A-Za-z0-9]/);
  const words = ['Pouncebook', ...compact(nameWords), range.startDate, 'to', range.endDate];
  return `${words.join('-')}.${extension}`;
}
