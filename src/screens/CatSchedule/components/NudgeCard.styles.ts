import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  options: { paddingTop: 4, paddingBottom: 10 },
  option: { borderRadius: RADII.pill },
}));
