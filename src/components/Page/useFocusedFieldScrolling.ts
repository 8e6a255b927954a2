import { useCallback, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

const FIELD_MARGIN = 12;

/** Keeps the focused text field inside a scroll view that shrinks when the keyboard opens. */
export function useFocusedFieldScrolling() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const scrollToField = useCallback((field: View | null) => {
    fieldRef.current = field;
    if (field === null || contentRef.current === null) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffsetY = top + height + FIELD_MARGIN - viewportRef.current.height;
      if (viewportRef.current.offsetY < minOffsetY) {
        scrollViewRef.current?.scrollTo({ y: minOffsetY });
      }
    });
  }, []);

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToField(fieldRef.current);
    },
  };

  return { scrollViewRef, contentRef, scrollViewProps, scrollToField };
}
