import type { Haptics } from '../../src/types/services/device';

type HapticEffect = 'selection' | 'success';

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];

  return {
    playSelection() {
      playedEffects.push('selection');
    },
    playSuccess() {
      playedEffects.push('success');
    },

    playedEffects,
  };
}
