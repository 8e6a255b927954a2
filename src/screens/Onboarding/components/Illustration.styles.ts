import { SHADOWS } from '../../../constants/palette';
import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  scene: { width: '100%', maxWidth: 420, aspectRatio: 350 / 290 },
  wand: { position: 'absolute', top: '2%', left: '10%' },
  feather: { position: 'absolute', top: '30%', right: '4%' },
  leftCat: { position: 'absolute', bottom: '6%', left: '1%', transform: [{ scaleX: -1 }] },
  rightCat: { position: 'absolute', bottom: '5%', right: '2%' },
  ball: { position: 'absolute', bottom: '4%', left: '35%' },

  reminderScene: { alignItems: 'center', width: '100%', padding: 20 },
  notification: {
    width: '100%',
    maxWidth: 300,
    marginTop: -28,
    padding: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
}));
