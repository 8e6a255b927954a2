import { RADII, TOUCH_TARGET } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  stretched: { flexGrow: 1 },
  picker: {
    minWidth: 108,
    minHeight: 56,
    paddingLeft: 14,
    paddingRight: 8,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tiles: { flexGrow: 1, flexBasis: 210 },
  tile: { minWidth: TOUCH_TARGET },
}));
