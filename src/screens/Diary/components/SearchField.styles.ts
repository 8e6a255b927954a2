import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  field: { paddingRight: 2, borderRadius: RADII.pill, borderWidth: 1 },
}));
