import { PAGE_COLUMN } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { ...PAGE_COLUMN, paddingBottom: 6 },
  scrollContainer: { flexGrow: 1 },
  content: { ...PAGE_COLUMN, flexGrow: 1, gap: 12, paddingTop: 4, paddingBottom: 12 },
  footer: { ...PAGE_COLUMN, gap: 8, paddingTop: 8 },
}));
