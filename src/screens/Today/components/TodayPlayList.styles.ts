import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  list: { gap: 10, marginTop: 4 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 10, paddingRight: 14 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
}));
