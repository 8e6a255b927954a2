import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  options: { paddingBottom: 8 },
  option: { borderRadius: RADII.pill },
}));
