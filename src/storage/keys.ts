import type { AppData } from '../types/appData';
import type { LocalMonth } from '../types/time';
import { getLocalMonth } from '../utils/localDates';

export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Each of these fields of `AppData` is stored as JSON under its own name. */
export const COLLECTION_KEYS = [
  'cats',
  'slots',
  'prefs',
  'snoozes',
  'plan',
  'awards',
  'settings',
  'timer',
] as const satisfies (keyof AppData)[];

const MONTH_KEY_PREFIX = 'sessions/';

export function isMonthKey(key: string): boolean {
  return key.startsWith(MONTH_KEY_PREFIX);
}

export function parseMonthKey(key: string): LocalMonth {
  return getLocalMonth(key.slice(MONTH_KEY_PREFIX.length));
}

/**
 * Returns the key to write `month` to. A key in `unreadableKeys` is never overwritten: the month
 * continues under that key with `+` appended, so play can still be logged in it.
 */
export function getMonthKey(month: LocalMonth, unreadableKeys: readonly string[]): string {
  let key = MONTH_KEY_PREFIX + month;
  while (unreadableKeys.includes(key)) {
    key += '+';
  }
  return key;
}

const QUARANTINE_KEY_PREFIX = 'quarantine/';

/** Lists the photos that quarantined values may refer to. */
export const QUARANTINED_PHOTOS_KEY = `${QUARANTINE_KEY_PREFIX}photoUris`;

export function isLiveKey(key: string): boolean {
  return !key.startsWith(QUARANTINE_KEY_PREFIX);
}

/** Returns the key under which the restore `restoreId` keeps the unreadable value of `key`. */
export function getQuarantineKey(restoreId: string, key: string): string {
  return `${QUARANTINE_KEY_PREFIX}${restoreId}/${key}`;
}
