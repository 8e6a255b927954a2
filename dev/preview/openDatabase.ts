import { createStore, delMany, entries, setMany } from 'idb-keyval';
import type { FakeServices } from '../fakes/createFakeServices';

/** A storage value under its key, or the bytes of a file under its path. */
type StoredValue = string | Uint8Array;

/** Fills `storage` and `files` from IndexedDB. `saveChanges` writes back the entries that differ. */
export async function openDatabase({ storage, files }: FakeServices) {
  const store = createStore('pouncebook-preview', 'entries');
  let savedValues = new Map(await entries<string, StoredValue>(store));

  for (const [key, value] of savedValues) {
    if (typeof value === 'string') {
      storage.values.set(key, value);
    } else {
      files.putFile(key, value);
    }
  }

  async function saveChanges() {
    const values = new Map<string, StoredValue>([...storage.values, ...files.contents]);
    const changedEntries = [...values].filter(([key, value]) => savedValues.get(key) !== value);
    const removedKeys = [...savedValues.keys()].filter(key => !values.has(key));
    savedValues = values;
    await Promise.all([setMany(changedEntries, store), delMany(removedKeys, store)]);
  }

  return { saveChanges };
}
