import { PAGE_COLUMN } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { ...PAGE_COLUMN, gap: 12, paddingTop: 4, paddingBottom: 8 },
}));
