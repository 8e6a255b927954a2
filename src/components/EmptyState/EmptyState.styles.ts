import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 16 },
  title: { marginTop: 14, fontSize: 24 },
  message: { maxWidth: 300, marginTop: 6 },
  action: { marginTop: 20, paddingHorizontal: 28 },
}));
