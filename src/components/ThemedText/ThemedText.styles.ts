import { FONTS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%', includeFontPadding: false },
  centered: { textAlign: 'center' },

  timer: { fontFamily: FONTS.extraBold, fontSize: 60, letterSpacing: -1 },
  countdown: { fontFamily: FONTS.extraBold, fontSize: 44, lineHeight: 54, letterSpacing: -1.5 },
  headline: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 39, letterSpacing: -0.6 },
  pageTitle: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  sectionTitle: { fontFamily: FONTS.extraBold, fontSize: 20 },
  cardTitle: { fontFamily: FONTS.extraBold, fontSize: 17 },
  strong: { fontFamily: FONTS.extraBold, fontSize: 15 },
  body: { fontFamily: FONTS.semiBold, fontSize: 16 },
  detailStrong: { fontFamily: FONTS.extraBold, fontSize: 14 },
  detail: { fontFamily: FONTS.semiBold, fontSize: 14 },
  caption: { fontFamily: FONTS.bold, fontSize: 12 },
  label: {
    fontFamily: FONTS.extraBold,
    fontSize: 12,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
}));
