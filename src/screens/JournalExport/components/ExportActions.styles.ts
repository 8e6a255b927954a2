import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    overflow: 'hidden',
    padding: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.notice,
  },
  button: { paddingHorizontal: 8 },
}));
