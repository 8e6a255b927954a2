import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  hero: {
    gap: 8,
    padding: 16,
    paddingTop: 12,
    borderRadius: RADII.hero,
    backgroundColor: colors.tint,
  },
  summary: { justifyContent: 'center', minHeight: 136, marginLeft: 4, marginRight: -6 },
  longCountdown: { fontSize: 40 },
  button: { flexGrow: 1, paddingHorizontal: 10 },
  link: { alignSelf: 'flex-start', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
}));
