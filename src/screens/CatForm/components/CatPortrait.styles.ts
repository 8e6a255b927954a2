import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  portrait: {
    alignItems: 'center',
    paddingTop: 50,
    paddingBottom: 14,
    borderRadius: RADII.hero,
  },
  smallPortrait: { paddingTop: 14, paddingRight: 100 },
  photo: { aspectRatio: 1, borderRadius: RADII.pill },
  photoButton: { position: 'absolute', top: 10, right: 10 },
}));
