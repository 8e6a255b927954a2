import type { Clock } from '../../src/types/services/device';
import type { IsoDateTime, Timestamp } from '../../src/types/time';
import { createEmitter } from './createEmitter';

export interface FakeClock extends Clock {
  /** Sets the time, which stays constant until the next call, and ticks once. */
  setTime(time: IsoDateTime): void;
  clearListeners(): void;
}

export function parseTime(time: IsoDateTime): Timestamp {
  const timestamp = Date.parse(time);
  if (Number.isNaN(timestamp)) {
    throw new Error(`Invalid time: expected an ISO 8601 string, received ${time}`);
  }
  return timestamp;
}

export function createFakeClock(initialTime: IsoDateTime): FakeClock {
  const tickEmitter = createEmitter();
  let timestamp = parseTime(initialTime);

  return {
    getTime: () => timestamp,
    onTick: tickEmitter.addListener,

    setTime(time) {
      timestamp = parseTime(time);
      tickEmitter.notifyListeners();
    },
    clearListeners: tickEmitter.clearListeners,
  };
}
