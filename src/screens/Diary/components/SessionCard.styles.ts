import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  card: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
  photo: { width: '100%', aspectRatio: 4 / 3, marginVertical: 2, borderRadius: RADII.field },
  indentedNote: { marginLeft: 58 },
}));
