import { FONTS } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

const AXIS_WIDTH = 26;
/** A grid line runs through the middle of its row, so the plot starts half a row down. */
const GRID_ROW_HEIGHT = 20;

export const useStyles = createStylesHook(({ colors }) => ({
  chart: { marginRight: -4, paddingLeft: AXIS_WIDTH },
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: GRID_ROW_HEIGHT,
  },
  axisLabel: { minWidth: AXIS_WIDTH },
  gridLine: { height: 1, backgroundColor: colors.line },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', borderRadius: 10 },
  selectedColumn: { backgroundColor: colors.page },
  dayLabel: { marginTop: GRID_ROW_HEIGHT / 2 + 4, marginBottom: 4 },
  todayLabel: { color: colors.text, fontFamily: FONTS.extraBold },
  plot: { position: 'absolute', top: GRID_ROW_HEIGHT / 2, pointerEvents: 'none' },
}));
