import type { AppData } from '../types/appData';
import type { Settings } from '../types/settings';

export const DEFAULT_DAILY_GOAL_MIN = 20;
export const DEFAULT_SOUND = 'chirp';

export const DEFAULT_SETTINGS: Settings = {
  quietEnabled: false,
  quietStart: '22:00',
  quietEnd: '07:00',
  snoozeMin: 15,
  notificationsGranted: false,
  notificationsRequested: false,
  skipAfterRecentPlay: true,
  combineReminders: false,
  pausedUntil: null,
  appearance: 'system',
  accent: 'green',
  onboardingCompleted: false,
  lastBackupAt: null,
};

/** The data of a fresh install. */
export const EMPTY_DATA: AppData = {
  cats: [],
  slots: [],
  prefs: [],
  snoozes: [],
  plan: [],
  awards: [],
  settings: DEFAULT_SETTINGS,
  timer: null,
  sessionsByMonth: {},
};
