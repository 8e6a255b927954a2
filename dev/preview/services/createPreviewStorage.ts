import { delay } from 'es-toolkit';
import { SECOND_MS } from '../../../src/constants/durations';
import type { KeyValueStorage } from '../../../src/types/services/keyValueStorage';
import type { Simulator } from '../createSimulator';

const SLOW_STORAGE_LATENCY_MS = 2 * SECOND_MS;

export function createPreviewStorage(simulator: Simulator): KeyValueStorage {
  const { storage } = simulator.fakes;

  async function simulateLatency() {
    if (simulator.getState().settings.isStorageSlow) {
      await delay(SLOW_STORAGE_LATENCY_MS);
    }
  }

  async function runRead<Result>(operation: () => Promise<Result>) {
    await simulateLatency();
    if (simulator.getState().settings.isReadFailing) {
      storage.failNextRead();
    }
    return operation();
  }

  async function runWrite(operation: () => Promise<void>) {
    await simulateLatency();
    await operation();
    await simulator.saveChanges();
  }

  return {
    getAllKeys: () => runRead(storage.getAllKeys),
    getMany: keys => runRead(() => storage.getMany(keys)),
    setMany: entries => runWrite(() => storage.setMany(entries)),
    clear: () => runWrite(storage.clear),
  };
}
