import { PAGE_COLUMN } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  dayRow: { ...PAGE_COLUMN, paddingVertical: 8 },
  sessionRow: { ...PAGE_COLUMN, paddingBottom: 10 },
  emptyState: { ...PAGE_COLUMN, paddingTop: 16 },
}));
