import { View } from 'react-native';
import type { Expression } from '../../domain/artwork/expressions';
import type { Coat } from '../../types/cat';
import { SittingCat } from '../artwork/SittingCat';
import { useStyles } from './Cat.styles';

export interface MascotProps {
  coat: Coat;
  size: number;
  expression?: Expression;
  /** Lightens the circle, which would otherwise match a `tint` background. */
  isOnTint?: boolean;
}

/** A sitting cat on a circle. */
export function Mascot({
  size,
  isOnTint = false,
  ...catProps
}: MascotProps & { isBlinking?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mascot, isOnTint && styles.mascotOnTint, { width: size, height: size }]}>
      <SittingCat {...catProps} size={Math.round(size * 0.82)} />
    </View>
  );
}
