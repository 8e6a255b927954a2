import { FONTS } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  stretched: { flexGrow: 1 },
  input: { fontFamily: FONTS.extraBold, fontSize: 24, textAlign: 'center' },
}));
