import type { IsoDateTime, TimeOfDay, Weekday } from './time';

export const SLOT_KINDS = ['morning', 'afterWork', 'preBed', 'custom'] as const;
export type SlotKind = (typeof SLOT_KINDS)[number];

export const SOUNDS = ['chirp', 'purr', 'bell'] as const;
export type Sound = (typeof SOUNDS)[number];

export const EARLY_LEAD_MINUTES = [5, 10, 15] as const;
export type EarlyLeadMin = (typeof EARLY_LEAD_MINUTES)[number];

export interface ReminderSlot {
  id: string;
  catId: string;
  kind: SlotKind;
  time: TimeOfDay;
  weekdays: Weekday[];
  enabled: boolean;
}

export interface CatReminderPrefs {
  catId: string;
  sound: Sound;
  earlyNudge: boolean;
  earlyLeadMin: EarlyLeadMin;
}

export interface ReminderTarget {
  catId: string;
  slotId: string;
}

/** One occurrence of a slot. */
export interface Playtime extends ReminderTarget {
  playtimeAt: IsoDateTime;
}

/** A playtime whose reminder is repeated at `fireAt`. */
export interface Snooze extends Playtime {
  fireAt: IsoDateTime;
}

export type ReminderType = 'main' | 'early' | 'snooze';

/** One entry of the stored notification plan. A combined notification has one entry per slot. */
export interface ScheduledNotification {
  id: string;
  slotId: string;
  fireAt: IsoDateTime;
  type: ReminderType;
}
