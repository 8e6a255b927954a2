import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  portrait: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: 260,
    paddingBottom: 14,
    borderRadius: RADII.hero,
  },
  photo: { width: 200, height: 200, marginBottom: 12, borderRadius: RADII.pill },
  photoButton: { position: 'absolute', top: 10, right: 10 },
}));
