import { RADII, TOUCH_TARGET } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  withAvatar: { paddingLeft: 6, paddingRight: 12 },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
