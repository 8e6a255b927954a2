import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  weekday: { width: '14.28%', marginBottom: 6 },
  cell: { width: '14.28%', height: 52, padding: 1.5 },
  yearButton: { paddingHorizontal: 0 },
  nextYearButton: { flexDirection: 'row-reverse' },
}));
