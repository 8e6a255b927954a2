import { SHADOWS } from '../../constants/palette';
import { RADII, TOUCH_TARGET } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.pill,
  },

  card: { backgroundColor: colors.card, boxShadow: SHADOWS.card },
  tinted: { backgroundColor: colors.tint },
  plain: { backgroundColor: 'transparent' },
}));
