import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../constants/theme';

/** Returns the distances from the screen's edges that keep content clear of system and tab bars. */
export function usePageInsets() {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom + 4, 16);
  return { top: Math.max(insets.top + 8, 20), bottom, aboveTabBar: bottom + TAB_BAR_HEIGHT + 16 };
}
