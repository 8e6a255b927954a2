import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  summary: { gap: 10, padding: 16, borderRadius: RADII.card, backgroundColor: colors.tint },
  face: { padding: 3, borderRadius: RADII.pill, backgroundColor: colors.card },
}));
