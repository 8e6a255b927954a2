import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    justifyContent: 'flex-end',
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.notice,
  },
  body: { flexGrow: 1, maxWidth: '100%' },
}));
