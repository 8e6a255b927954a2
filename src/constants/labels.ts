import type { Coat } from '../types/cat';
import type { SlotKind, Sound } from '../types/reminder';
import type { Mood, Toy } from '../types/session';
import type { StickerKey } from '../types/sticker';

export const COAT_LABELS: Record<Coat, string> = {
  calico: 'Calico',
  tuxedo: 'Tuxedo',
  tortie: 'Tortie',
  tabby: 'Tabby',
  black: 'Black',
  white: 'White',
  ginger: 'Ginger',
  grey: 'Grey',
  other: 'Other',
};

export const TOY_LABELS: Record<Toy, string> = {
  wand: 'Wand',
  laser: 'Laser',
  feather: 'Feather',
  ball: 'Ball',
};

export const MOOD_LABELS: Record<Mood, string> = {
  meh: 'Meh',
  happy: 'Happy',
  zoomies: 'Full zoomies',
};

export const SLOT_LABELS: Record<SlotKind, string> = {
  morning: 'Morning',
  afterWork: 'After work',
  preBed: 'Pre-bed',
  custom: 'Custom',
};

export const SOUND_LABELS: Record<Sound, string> = {
  chirp: 'Chirp',
  purr: 'Purr',
  bell: 'Bell',
};

export const STICKER_LABELS: Record<StickerKey, string> = {
  firstPounce: 'First Pounce',
  nightOwl: 'Night Owl',
  weekWarrior: 'Week Warrior',
  wandWizard: 'Wand Wizard',
  allFour: 'All Four',
};
