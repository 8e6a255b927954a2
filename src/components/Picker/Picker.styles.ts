import { FONTS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  // TalkBack skips a view whose opacity is exactly zero.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.001 },
  pressed: { opacity: 0.7 },
  wheelItem: { color: colors.text, fontFamily: FONTS.bold, fontSize: 20 },
}));
