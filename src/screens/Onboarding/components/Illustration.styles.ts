import { SHADOWS } from '../../../constants/palette';
import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const CANVAS_SIZE = { width: 350, height: 330 };

export const useStyles = createStylesHook(({ colors }) => ({
  frame: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  canvas: { ...CANVAS_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    width: 296,
    height: 296,
    borderRadius: RADII.pill,
    backgroundColor: colors.artworkOnTint,
  },

  wand: { position: 'absolute', top: 34, left: 66 },
  feather: { position: 'absolute', top: 104, right: 10 },
  leftCat: { position: 'absolute', bottom: 48, left: 26, transform: [{ scaleX: -1 }] },
  rightCat: { position: 'absolute', bottom: 42, right: 8 },
  ball: { position: 'absolute', bottom: 38, left: 134 },

  notification: {
    width: 290,
    marginTop: -28,
    padding: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
}));
