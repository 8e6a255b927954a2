import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.hero,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.tint,
  },
  spine: { width: 12, backgroundColor: colors.indicator },
  content: { gap: 12, padding: 16 },
  titleBlock: { gap: 2 },
  avatars: { justifyContent: 'center' },
  totals: {
    alignContent: 'center',
    justifyContent: 'space-evenly',
    minHeight: 62,
    padding: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.card,
  },
}));
