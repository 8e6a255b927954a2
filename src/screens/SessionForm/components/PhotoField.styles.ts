import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  field: { flexGrow: 1, flexBasis: 96, height: 132 },
  emptyField: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  photo: { flex: 1, borderRadius: RADII.field },
  badge: { position: 'absolute', right: 6, bottom: 6 },
}));
