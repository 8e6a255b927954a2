import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  section: { gap: 8, marginTop: 4 },
  label: { marginLeft: 4 },
}));
