import type { IsoDateTime } from './time';

export const STICKER_KEYS = [
  'firstPounce',
  'nightOwl',
  'weekWarrior',
  'wandWizard',
  'allFour',
] as const;
export type StickerKey = (typeof STICKER_KEYS)[number];

export interface StickerAward {
  id: string;
  catId: string;
  stickerKey: StickerKey;
  awardedAt: IsoDateTime;
  /** False until the award has been shown to the owner. */
  seen: boolean;
}
