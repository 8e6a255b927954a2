import type { KeyValueStorage } from '../../src/types/services/keyValueStorage';

type Operation = 'read' | 'write';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Makes the next `getAllKeys` or `getMany` reject. */
  failNextRead(): void;
  /** Makes the next `setMany` or `clear` reject and change nothing. */
  failNextWrite(): void;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  const failingOperations = new Set<Operation>();

  function throwIfFailing(operation: Operation) {
    if (failingOperations.delete(operation)) {
      throw new Error(`Simulated storage ${operation} failure`);
    }
  }

  return {
    async getAllKeys() {
      throwIfFailing('read');
      return [...values.keys()];
    },
    async getMany(keys) {
      throwIfFailing('read');
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      throwIfFailing('write');
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async clear() {
      throwIfFailing('write');
      values.clear();
    },

    values,
    failNextRead() {
      failingOperations.add('read');
    },
    failNextWrite() {
      failingOperations.add('write');
    },
  };
}
