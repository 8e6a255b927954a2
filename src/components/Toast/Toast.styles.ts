import { SHADOWS } from '../../constants/palette';
import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    width: '90%',
    maxWidth: 480,
    minHeight: 56,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  errorToast: { backgroundColor: colors.error },
  stickerToast: {
    paddingVertical: 12,
    borderWidth: 2,
    borderColor: colors.indicator,
    backgroundColor: colors.tint,
  },
  stickerList: { gap: 8 },
}));
