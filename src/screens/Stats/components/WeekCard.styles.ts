import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  unit: { letterSpacing: 0 },
  changeBadge: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.field,
    backgroundColor: colors.page,
  },
  increaseBadge: { backgroundColor: colors.tint },
  dayValues: { padding: 12, borderRadius: RADII.field, backgroundColor: colors.page },
}));
