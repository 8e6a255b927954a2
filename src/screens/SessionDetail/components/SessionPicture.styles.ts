import { PAGE_MARGIN, RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  drawing: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingVertical: 20,
    borderRadius: RADII.hero,
  },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.hero },
  badge: { position: 'absolute', right: 14, bottom: 14 },
  fullScreenLayer: { alignItems: 'flex-end', paddingHorizontal: PAGE_MARGIN },
  fullScreenPhoto: { position: 'absolute', inset: 0, backgroundColor: colors.photoBackdrop },
}));
