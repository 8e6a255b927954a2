import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  row: { paddingVertical: 8 },
}));
