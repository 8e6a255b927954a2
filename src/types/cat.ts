import type { IsoDateTime } from './time';

export const COATS = [
  'calico',
  'tuxedo',
  'tortie',
  'tabby',
  'black',
  'white',
  'ginger',
  'grey',
  'other',
] as const;
export type Coat = (typeof COATS)[number];

export const ENERGY_LEVELS = ['Chill', 'Curious', 'Chaos'] as const;
export type EnergyLevel = (typeof ENERGY_LEVELS)[number];

export interface Cat {
  id: string;
  name: string;
  coat: Coat;
  energy: EnergyLevel;
  /** File name relative to the photo directory. */
  photoUri: string | null;
  createdAt: IsoDateTime;
  archived: boolean;
  dailyGoalMin: number;
  /** Index into the chart colors. Stored, so that deleting one cat does not recolor the others. */
  colorIndex: number;
}
