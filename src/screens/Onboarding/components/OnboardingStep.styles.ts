import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  hero: {
    flexGrow: 1,
    minHeight: 130,
    maxHeight: 640,
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: colors.tint,
  },
  skipButton: { position: 'absolute', top: 10, right: 10 },
  title: { marginTop: 6 },
  dots: { alignSelf: 'center', marginBottom: 6 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.mutedText,
    opacity: 0.35,
  },
  currentDot: { width: 24, backgroundColor: colors.action, opacity: 1 },
}));
