import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useStyles } from './Progress.styles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  fraction: number;
  size: number;
  strokeWidth: number;
  children: ReactNode;
}

/** Hidden from screen readers. The caller states the same progress as text. */
export function ProgressRing({ fraction, size, strokeWidth, children }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.line} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              animatedProps={animatedProps}
              stroke={colors.indicator}
              strokeDasharray={circumference}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
