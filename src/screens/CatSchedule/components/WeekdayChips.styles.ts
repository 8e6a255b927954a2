import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -9 },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '90%',
    maxWidth: 41,
    aspectRatio: 1,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  selectedCircle: { borderColor: colors.action, backgroundColor: colors.tint },
}));
