import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 8 },
  grid: { flexDirection: 'row', gap: 3, marginBottom: 4 },
  week: { flex: 1, gap: 3 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    aspectRatio: 1,
    borderRadius: 5,
  },
  dot: {
    width: '45%',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.indicator,
  },
  legendCell: { width: 16 },

  none: { backgroundColor: colors.line, opacity: 0.6 },
  belowGoal: { backgroundColor: colors.tint },
  goalReached: { backgroundColor: colors.indicator },
}));
