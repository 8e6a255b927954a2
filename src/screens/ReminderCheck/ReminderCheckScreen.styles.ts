import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  summary: { padding: 14, paddingLeft: 20, borderRadius: RADII.hero, backgroundColor: colors.tint },
}));
