import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { styles } from './ArtworkCanvas.styles';

interface Props {
  /** Rendered width and height. */
  size: number;
  /** Width and height of the coordinate system that `children` use. */
  viewBoxSize: number;
  opacity?: number;
  children: ReactNode;
}

/**
 * A square SVG that screen readers skip. `aria-hidden` is on a View because Svg does not map it to
 * the native accessibility props.
 */
export function ArtworkCanvas({ size, viewBoxSize, opacity, children }: Props) {
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
        opacity={opacity}
      >
        {children}
      </Svg>
    </View>
  );
}
