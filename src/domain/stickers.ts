import { TOYS, type Session, type SessionsByMonth, type Toy } from '../types/session';
import { STICKER_KEYS, type StickerKey } from '../types/sticker';
import type { LocalDate } from '../types/time';
import { getTimeOfDay } from '../utils/localDates';
import { listCatSessions } from './sessionQueries';
import { calculateBestStreak, listPlayDates } from './streaks';

export const NIGHT_START = '22:00';
export const NIGHT_END = '05:00';

interface StickerRule {
  requiredCount: number;
  countProgress(sessions: readonly Session[], playDates: readonly LocalDate[]): number;
}

function startsAtNight({ localStartAt }: Session): boolean {
  const time = getTimeOfDay(localStartAt);
  return time >= NIGHT_START || time < NIGHT_END;
}

export function listUnusedToys(sessions: readonly Session[]): Toy[] {
  return TOYS.filter(toy => !sessions.some(session => session.toy === toy));
}

const STICKER_RULES: Record<StickerKey, StickerRule> = {
  firstPounce: { requiredCount: 1, countProgress: sessions => sessions.length },
  nightOwl: { requiredCount: 1, countProgress: sessions => sessions.filter(startsAtNight).length },
  weekWarrior: {
    requiredCount: 7,
    countProgress: (_, playDates) => calculateBestStreak(playDates),
  },
  wandWizard: {
    requiredCount: 10,
    countProgress: sessions => sessions.filter(({ toy }) => toy === 'wand').length,
  },
  allFour: {
    requiredCount: TOYS.length,
    countProgress: sessions => TOYS.length - listUnusedToys(sessions).length,
  },
};

interface StickerProgress {
  count: number;
  requiredCount: number;
}

export function calculateStickerProgress(
  sessionsByMonth: SessionsByMonth,
  catId: string,
  stickerKey: StickerKey,
): StickerProgress {
  const { requiredCount, countProgress } = STICKER_RULES[stickerKey];
  const count = countProgress(
    listCatSessions(sessionsByMonth, catId),
    listPlayDates(sessionsByMonth, catId),
  );
  return { count: Math.min(count, requiredCount), requiredCount };
}

/** Returns those of `stickerKeys` whose criteria the sessions of `catId` meet. */
export function listEarnedStickers(
  sessionsByMonth: SessionsByMonth,
  catId: string,
  stickerKeys: readonly StickerKey[] = STICKER_KEYS,
): StickerKey[] {
  return stickerKeys.filter(stickerKey => {
    const { count, requiredCount } = calculateStickerProgress(sessionsByMonth, catId, stickerKey);
    return count === requiredCount;
  });
}
