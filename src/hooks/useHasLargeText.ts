import { useWindowDimensions } from 'react-native';

/** True from the text size at which a row drops its decorative picture to make room for text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
