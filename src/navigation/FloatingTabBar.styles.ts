import { SHADOWS } from '../constants/palette';
import { RADII, TAB_BAR_HEIGHT } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 14,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Hides scrolled content between the bar and the bottom of the screen.
  backdrop: {
    position: 'absolute',
    top: TAB_BAR_HEIGHT / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.page,
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    height: TAB_BAR_HEIGHT,
    padding: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  selectedTab: { backgroundColor: colors.tint },
}));
