import { CHART_COLORS } from '../../constants/palette';
import type { DayStats } from '../../domain/weekStats';
import type { Cat } from '../../types/cat';
import { formatMinutes } from '../../utils/textFormats';

/** With more cats than this, bars side by side get too thin, so each day is one stacked bar. */
const MAX_GROUPED_CAT_COUNT = 3;
const MAX_BAR_WIDTH = 22;
const BAR_GAP = 2;
/** The share of a day's column that its bars may fill. */
const COLUMN_FILL_FRACTION = 0.8;

interface Bar {
  key: string;
  color: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export function getChartColor({ colorIndex }: Cat): string {
  return CHART_COLORS[colorIndex % CHART_COLORS.length] ?? CHART_COLORS[0];
}

/** "Miso 30 min, Otto 10 min" */
export function describeDayMinutes({ minutesByCat }: DayStats, cats: readonly Cat[]): string {
  const descriptions = cats.flatMap(({ id, name }) => {
    const minutes = minutesByCat[id];
    return minutes === undefined ? [] : [`${name} ${formatMinutes(minutes)}`];
  });
  return descriptions.join(', ') || 'No play';
}

/** Returns the bars in a plot of `size`, and the minutes at its top, a multiple of 10. */
export function layOutBars(
  days: readonly DayStats[],
  cats: readonly Cat[],
  size: { width: number; height: number },
): { bars: Bar[]; axisMaxMinutes: number } {
  const isStacked = cats.length > MAX_GROUPED_CAT_COUNT;
  const barMinutes = days.flatMap(day =>
    isStacked ? day.totalMin : Object.values(day.minutesByCat),
  );
  const axisMaxMinutes = Math.ceil(Math.max(10, ...barMinutes) / 10) * 10;
  const columnWidth = size.width / days.length;
  const barsPerDay = isStacked ? 1 : cats.length;
  const barStep = Math.min(
    MAX_BAR_WIDTH + BAR_GAP,
    (columnWidth * COLUMN_FILL_FRACTION) / barsPerDay,
  );

  const bars: Bar[] = [];
  days.forEach((day, dayIndex) => {
    let x = dayIndex * columnWidth + (columnWidth - barsPerDay * barStep + BAR_GAP) / 2;
    let baseline = size.height;
    for (const cat of cats) {
      const height = ((day.minutesByCat[cat.id] ?? 0) / axisMaxMinutes) * size.height;
      if (height > 0) {
        bars.push({
          key: `${day.date} ${cat.id}`,
          color: getChartColor(cat),
          x,
          y: baseline - height,
          width: barStep - BAR_GAP,
          height,
        });
      }
      if (isStacked) {
        baseline -= height;
      } else {
        x += barStep;
      }
    }
  });
  return { bars, axisMaxMinutes };
}
