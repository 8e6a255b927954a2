import { FONTS, RADII } from '../../src/constants/theme';
import { createStylesHook } from '../../src/hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  input: {
    alignSelf: 'stretch',
    padding: 16,
    borderWidth: 2,
    borderRadius: RADII.field,
    borderColor: colors.line,
    outlineColor: colors.action,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: FONTS.extraBold,
    fontSize: 30,
    textAlign: 'center',
  },
  invalidInput: { borderColor: colors.error, outlineColor: colors.error },
  placeholder: { color: colors.mutedText },
}));
