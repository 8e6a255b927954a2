import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  hero: {
    gap: 8,
    padding: 18,
    paddingTop: 12,
    borderRadius: RADII.hero,
    backgroundColor: colors.tint,
  },
  summary: { justifyContent: 'center', minHeight: 136, marginLeft: 2, marginRight: -8 },
  link: { alignSelf: 'flex-start', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
}));
