import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks the width of the view that receives `onLayout`. It is `estimatedWidth` until measured. */
export function useLayoutWidth(estimatedWidth: number) {
  const [width, setWidth] = useState(estimatedWidth);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    // A view on a hidden screen can report a width of zero.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return { width, onLayout };
}
