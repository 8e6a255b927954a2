import { z } from 'zod';
import { EMPTY_DATA } from '../constants/defaults';
import {
  awardSchema,
  catSchema,
  prefsSchema,
  scheduledNotificationSchema,
  settingsSchema,
  slotSchema,
  snoozeSchema,
  timerSchema,
} from '../domain/recordSchemas';
import { groupPlayDatesByCat } from '../domain/sessionQueries';
import type { AppData } from '../types/appData';
import type { KeyValueStorage } from '../types/services/keyValueStorage';
import type { Session } from '../types/session';
import type { LocalMonth } from '../types/time';
import {
  COLLECTION_KEYS,
  isLiveKey,
  isMonthKey,
  parseMonthKey,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from './keys';
import { parseMonth } from './parseMonth';

type StoredValues = Record<string, string | null>;

export interface LoadedState {
  data: AppData;
  /** Month keys whose value could not be parsed. Their sessions are missing from `data`. */
  unreadableKeys: string[];
}

/** Storage was written by a newer version of the app. */
export class SchemaVersionError extends Error {}

const collectionsSchema = z.object({
  cats: z.array(catSchema),
  slots: z.array(slotSchema),
  prefs: z.array(prefsSchema),
  snoozes: z.array(snoozeSchema),
  plan: z.array(scheduledNotificationSchema),
  awards: z.array(awardSchema),
  settings: settingsSchema,
  timer: timerSchema.nullable(),
});

function parseCollections(values: StoredValues) {
  const entries = COLLECTION_KEYS.map(key => {
    const json = values[key];
    return [key, typeof json === 'string' ? JSON.parse(json) : EMPTY_DATA[key]];
  });
  return collectionsSchema.parse(Object.fromEntries(entries));
}

/** Rejects if storage cannot be read, or if any value other than a month cannot be parsed. */
export async function loadState(storage: KeyValueStorage): Promise<LoadedState> {
  const keys = (await storage.getAllKeys()).filter(isLiveKey);
  const values = await storage.getMany(keys);

  const schemaVersion = Number(values[SCHEMA_VERSION_KEY] ?? SCHEMA_VERSION);
  if (schemaVersion !== SCHEMA_VERSION) {
    const message = `Unsupported schemaVersion: expected ${SCHEMA_VERSION}, received ${schemaVersion}`;
    throw schemaVersion > SCHEMA_VERSION ? new SchemaVersionError(message) : new Error(message);
  }

  const sessionsByMonth: Record<LocalMonth, readonly Session[]> = {};
  const unreadableKeys: string[] = [];
  for (const key of keys.filter(isMonthKey)) {
    const sessions = parseMonth(values[key] ?? '');
    if (sessions === null) {
      unreadableKeys.push(key);
    } else if (sessions.length > 0) {
      sessionsByMonth[parseMonthKey(key)] = sessions;
      // Today's streaks need this memoized result. It is cheapest while the month is in the CPU cache.
      groupPlayDatesByCat(sessions);
    }
  }
  return { data: { ...parseCollections(values), sessionsByMonth }, unreadableKeys };
}
