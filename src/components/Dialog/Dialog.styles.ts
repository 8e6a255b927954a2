import { PAGE_MARGIN, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  layer: { flex: 1, alignItems: 'center' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },

  dialogLayer: { justifyContent: 'center', paddingHorizontal: PAGE_MARGIN, paddingBottom: 48 },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: RADII.hero,
    backgroundColor: colors.card,
  },
  dialogContent: { gap: 10, padding: 24, paddingBottom: 16 },
  message: { marginBottom: 8 },

  sheetLayer: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  sheetContent: { gap: 12, paddingHorizontal: PAGE_MARGIN, paddingTop: 16 },
}));
