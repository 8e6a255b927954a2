import { union } from 'es-toolkit/array';
import type { AppData } from '../types/appData';
import type { KeyValueStorage } from '../types/services/keyValueStorage';
import { COLLECTION_KEYS, getMonthKey, SCHEMA_VERSION, SCHEMA_VERSION_KEY } from './keys';

/**
 * Writes, in one transaction, each collection and month whose reference differs between
 * `previousData` and `nextData`. An emptied month is written as `[]`, because removing its key would
 * be a second transaction.
 */
export async function saveState(
  storage: KeyValueStorage,
  previousData: AppData,
  nextData: AppData,
  unreadableKeys: readonly string[] = [],
): Promise<void> {
  const entries: Record<string, string> = {};
  for (const key of COLLECTION_KEYS) {
    if (nextData[key] !== previousData[key]) {
      entries[key] = JSON.stringify(nextData[key]);
    }
  }
  const { sessionsByMonth: previousMonths } = previousData;
  const { sessionsByMonth: nextMonths } = nextData;
  for (const month of union(Object.keys(previousMonths), Object.keys(nextMonths))) {
    if (nextMonths[month] !== previousMonths[month]) {
      entries[getMonthKey(month, unreadableKeys)] = JSON.stringify(nextMonths[month] ?? []);
    }
  }

  if (Object.keys(entries).length > 0) {
    await storage.setMany({ ...entries, [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION) });
  }
}
