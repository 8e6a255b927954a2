import { SHADOWS } from '../constants/palette';
import { RADII, TAB_BAR_HEIGHT } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 14,
    right: 14,
    alignItems: 'center',
    pointerEvents: 'box-none',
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
