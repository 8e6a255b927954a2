import { SHADOWS } from '../../constants/palette';
import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  rowGroup: { gap: 0, paddingVertical: 6 },
}));
