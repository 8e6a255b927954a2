import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
  small: { width: 38, height: 38, borderRadius: 12 },
  large: { width: 48, height: 48, borderRadius: RADII.field },
}));
