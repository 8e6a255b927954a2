import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 14,
  },
  today: { borderWidth: 2, borderColor: colors.action },
  playDay: { backgroundColor: colors.tint },
  dot: {
    position: 'absolute',
    bottom: 6,
    width: 5,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.action,
  },
  photo: { position: 'absolute', inset: 0 },
  numberBackdrop: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    width: '100%',
    backgroundColor: colors.backdrop,
  },
}));
