import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { CANVAS_SIZE, useStyles } from './Illustration.styles';

/** Scales an illustration, laid out at `CANVAS_SIZE`, to fit the parent view. */
export function IllustrationCanvas({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [scale, setScale] = useState(1);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setScale(Math.min(layout.width / CANVAS_SIZE.width, layout.height / CANVAS_SIZE.height));
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.frame}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <View style={styles.circle} />
        {children}
      </View>
    </View>
  );
}
