import { clamp } from 'es-toolkit/math';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

/** Animates from 0 to `fraction`, clamped to [0, 1]. With reduced motion it changes at once. */
export function useAnimatedFraction(fraction: number) {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(clamp(fraction, 0, 1), TIMING));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
