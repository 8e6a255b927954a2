import { union } from 'es-toolkit/array';
import type { AppData } from '../types/appData';
import type { KeyValueStorage } from '../types/services/keyValueStorage';
import {
  COLLECTION_KEYS,
  getMonthKey,
  isMonthKey,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from './keys';

// An emptied month is written as `[]`, because removing its key would be a second transaction.

type Entries = Record<string, string>;

function serializeChanges(
  previousData: Partial<AppData>,
  nextData: AppData,
  unreadableKeys: readonly string[],
): Entries {
  const entries: Entries = {};
  for (const key of COLLECTION_KEYS) {
    if (nextData[key] !== previousData[key]) {
      entries[key] = JSON.stringify(nextData[key]);
    }
  }
  const { sessionsByMonth: previousMonths = {} } = previousData;
  const { sessionsByMonth: nextMonths } = nextData;
  for (const month of union(Object.keys(previousMonths), Object.keys(nextMonths))) {
    if (nextMonths[month] !== previousMonths[month]) {
      entries[getMonthKey(month, unreadableKeys)] = JSON.stringify(nextMonths[month] ?? []);
    }
  }
  return entries;
}

function writeEntries(storage: KeyValueStorage, entries: Entries): Promise<void> {
  return storage.setMany({ ...entries, [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION) });
}

/**
 * Writes, in one transaction, each collection and month whose reference differs between
 * `previousData` and `nextData`.
 */
export async function saveState(
  storage: KeyValueStorage,
  previousData: AppData,
  nextData: AppData,
  unreadableKeys: readonly string[] = [],
): Promise<void> {
  const entries = serializeChanges(previousData, nextData, unreadableKeys);
  if (Object.keys(entries).length > 0) {
    await writeEntries(storage, entries);
  }
}

/** Makes storage hold exactly `data`, and writes `quarantineEntries` in the same transaction. */
export async function replaceState(
  storage: KeyValueStorage,
  data: AppData,
  quarantineEntries: Entries,
): Promise<void> {
  const monthKeys = (await storage.getAllKeys()).filter(isMonthKey);
  await writeEntries(storage, {
    ...quarantineEntries,
    ...Object.fromEntries(monthKeys.map(key => [key, '[]'])),
    ...serializeChanges({}, data, []),
  });
}
