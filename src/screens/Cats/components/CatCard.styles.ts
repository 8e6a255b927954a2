import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  portrait: { width: 88, height: 96, borderRadius: RADII.field },
  drawing: { alignItems: 'center', justifyContent: 'center' },
  summary: { gap: 2 },
}));
