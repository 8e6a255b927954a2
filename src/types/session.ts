import type { ReminderTarget } from './reminder';
import type { IsoDateTime, LocalDateTime, LocalMonth } from './time';

export const TOYS = ['wand', 'laser', 'feather', 'ball'] as const;
export type Toy = (typeof TOYS)[number];

export const MOODS = ['meh', 'happy', 'zoomies'] as const;
export type Mood = (typeof MOODS)[number];

export interface Session {
  id: string;
  catId: string;
  startAt: IsoDateTime;
  /** `startAt` on the wall clock where the session was logged. Determines its day and month. */
  localStartAt: LocalDateTime;
  durationMin: number;
  toy: Toy;
  mood: Mood;
  /** File name relative to the photo directory. No two records share a file. */
  photoUri: string | null;
  note: string;
  fromReminderSlotId: string | null;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

/** Each array is non-empty and sorted newest first. */
export type SessionsByMonth = Readonly<Record<LocalMonth, readonly Session[]>>;

/** Initial values for the session form. Omitted fields take the form's defaults. */
export interface SessionPrefill {
  catIds?: string[];
  startAt?: IsoDateTime;
  /** The slots of the reminder that opened the form. */
  reminderTargets?: ReminderTarget[];
  /** The result of the play timer that opened the form. Saving clears the timer. */
  timerResult?: { durationMin: number; toy: Toy };
}
