import type { IsoDateTime, LocalDate, TimeOfDay } from './time';

export const SNOOZE_MINUTES = [10, 15, 30] as const;
export type SnoozeMin = (typeof SNOOZE_MINUTES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];
export type ColorScheme = Exclude<Appearance, 'system'>;

export const ACCENTS = ['green', 'blue', 'violet', 'orange', 'pink'] as const;
export type Accent = (typeof ACCENTS)[number];

export interface QuietHours {
  quietStart: TimeOfDay;
  quietEnd: TimeOfDay;
}

export interface Settings extends QuietHours {
  quietEnabled: boolean;
  snoozeMin: SnoozeMin;
  notificationsGranted: boolean;
  /** Stored because Android reports "never asked" and "refused" as the same status. */
  notificationsRequested: boolean;
  skipAfterRecentPlay: boolean;
  combineReminders: boolean;
  /** The first day on which reminders fire again, or null when they are not paused. */
  pausedUntil: LocalDate | null;
  appearance: Appearance;
  accent: Accent;
  onboardingCompleted: boolean;
  lastBackupAt: IsoDateTime | null;
}
