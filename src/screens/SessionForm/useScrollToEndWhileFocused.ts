import { useRef } from 'react';
import type { ScrollView } from 'react-native';

/**
 * Keeps the last field of a scroll view visible while it has focus. The scroll view shrinks when the
 * keyboard opens, and iOS does not follow the caret of a multiline input.
 */
export function useScrollToEndWhileFocused() {
  const scrollViewRef = useRef<ScrollView>(null);
  const isFocused = useRef(false);

  function scrollIfFocused() {
    if (isFocused.current) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function setFocused(nextIsFocused: boolean) {
    isFocused.current = nextIsFocused;
    scrollIfFocused();
  }

  return {
    scrollProps: {
      ref: scrollViewRef,
      onLayout: scrollIfFocused,
      onContentSizeChange: scrollIfFocused,
    },
    focusProps: { onFocus: () => setFocused(true), onBlur: () => setFocused(false) },
  };
}
