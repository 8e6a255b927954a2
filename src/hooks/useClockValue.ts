import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '../constants/durations';
import type { Timestamp } from '../types/time';
import { useServices } from './useServices';

/** Evaluates `getValue` on every clock tick, and re-renders only when its result changes. */
export function useClockValue<Value extends string | number>(
  getValue: (now: Timestamp) => Value,
): Value {
  const { clock } = useServices();
  // React reads a snapshot twice per render and expects equal results, so time moves in whole seconds.
  return useSyncExternalStore(clock.onTick, () =>
    getValue(Math.floor(clock.getTime() / SECOND_MS) * SECOND_MS),
  );
}
