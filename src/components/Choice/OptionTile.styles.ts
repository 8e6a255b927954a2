import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: 7,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.tint },
}));
