import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useStyles } from './Progress.styles';

interface Props {
  fraction: number;
  /** Defaults to the accent. */
  color?: string;
}

/** Hidden from screen readers. The caller states the same progress as text. */
export function ProgressBar({ fraction, color }: Props) {
  const styles = useStyles();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View
        style={[styles.bar, color !== undefined && { backgroundColor: color }, widthStyle]}
      />
    </View>
  );
}
