import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 12 },
  digits: { marginTop: 10 },
}));
