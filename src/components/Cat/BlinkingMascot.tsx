import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { Mascot, type MascotProps } from './Mascot';

const EYES_OPEN_MS = 4200;
const EYES_CLOSED_MS = 160;

export function BlinkingMascot(mascotProps: MascotProps) {
  const [isBlinking, setIsBlinking] = useState(false);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const canBlink = !useReducedMotion() && isFocused && isInForeground;

  useEffect(() => {
    if (canBlink) {
      const timeout = setTimeout(
        () => setIsBlinking(!isBlinking),
        isBlinking ? EYES_CLOSED_MS : EYES_OPEN_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [canBlink, isBlinking]);

  return <Mascot {...mascotProps} isBlinking={canBlink && isBlinking} />;
}
