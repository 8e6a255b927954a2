import { z } from 'zod';
import type { CoreServices } from '../types/services';
import type { KeyValueStorage } from '../types/services/keyValueStorage';
import { getQuarantineKey, QUARANTINED_PHOTOS_KEY } from './keys';

/**
 * Returns the entries that preserve the raw values of `keys` when a restore overwrites them, and
 * that exempt `photoUris` from the sweep. Rejects if the values cannot be read.
 */
export async function buildQuarantineEntries(
  { storage, generateId }: CoreServices,
  keys: string[],
  photoUris: readonly string[],
): Promise<Record<string, string>> {
  const restoreId = generateId();
  const copies = Object.entries(await storage.getMany(keys)).map(([key, value]) => [
    getQuarantineKey(restoreId, key),
    value ?? '',
  ]);
  return { ...Object.fromEntries(copies), [QUARANTINED_PHOTOS_KEY]: JSON.stringify(photoUris) };
}

export async function readQuarantinedPhotoUris(storage: KeyValueStorage): Promise<string[]> {
  const values = await storage.getMany([QUARANTINED_PHOTOS_KEY]);
  return z.array(z.string()).parse(JSON.parse(values[QUARANTINED_PHOTOS_KEY] ?? '[]'));
}
