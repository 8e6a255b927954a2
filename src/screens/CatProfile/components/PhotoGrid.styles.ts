import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', margin: -3 },
  cell: { width: '33.33%', aspectRatio: 1, padding: 3 },
  photo: { flex: 1, borderRadius: RADII.field },
}));
