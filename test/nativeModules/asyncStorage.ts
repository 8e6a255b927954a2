import { installNativeModule } from './installNativeModule';

const valuesByKey = new Map<string, string>();

/** Has only the methods of a named database, so any use of the legacy store fails. */
export const asyncStorageModule = installNativeModule('RNAsyncStorage', {
  getKeys: async () => [...valuesByKey.keys()],
  getValues: async (_databaseName: string, keys: string[]) =>
    keys.map(key => ({ key, value: valuesByKey.get(key) ?? null })),
  setValues: async (_databaseName: string, entries: { key: string; value: string }[]) =>
    entries.forEach(({ key, value }) => valuesByKey.set(key, value)),
  clearStorage: async () => valuesByKey.clear(),
});

beforeEach(() => valuesByKey.clear());
