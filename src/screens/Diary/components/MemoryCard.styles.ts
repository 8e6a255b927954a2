import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12, backgroundColor: colors.tint },
  photo: { width: 80, height: 80, borderRadius: RADII.field },
}));
