import { FONTS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  name: { fontFamily: FONTS.extraBold, fontSize: 17 },
}));
