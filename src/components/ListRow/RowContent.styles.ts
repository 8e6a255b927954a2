import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  row: { minHeight: 54, paddingVertical: 8 },
}));
