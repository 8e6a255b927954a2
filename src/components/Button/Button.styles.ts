import { SHADOWS } from '../../constants/palette';
import { RADII, TOUCH_TARGET } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 54,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.hero,
  },
  compact: { minHeight: TOUCH_TARGET },

  filled: { backgroundColor: colors.action },
  tinted: { backgroundColor: colors.tint },
  card: { backgroundColor: colors.card, boxShadow: SHADOWS.card },
  link: { backgroundColor: 'transparent' },
  notice: { backgroundColor: colors.card },
  destructive: { backgroundColor: colors.error },
  destructiveCard: { backgroundColor: colors.card, boxShadow: SHADOWS.card },
}));
