import { SHADOWS } from '../../constants/palette';
import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 52, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.line },
  trackOn: { backgroundColor: colors.indicator },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: SHADOWS.thumb,
  },
}));
