import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  field: {
    paddingHorizontal: 5,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  segment: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: 7 },
  divider: { width: 1, height: 20, backgroundColor: colors.line },
}));
