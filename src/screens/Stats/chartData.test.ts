import { range, uniq } from 'es-toolkit';
import { buildCat, buildSession } from '../../../test/support/builders';
import { groupSessionsByMonth } from '../../domain/sessionsByMonth';
import { calculateWeekStats } from '../../domain/weekStats';
import { describeDayMinutes, layOutBars } from './chartData';

const PLOT_SIZE = { width: 252, height: 120 };

/** Returns a week with one cat for each of `durations`, all played on Sunday. */
function buildWeek(durations) {
  const cats = range(durations.length).map(index => buildCat(`Cat${index}`, { colorIndex: index }));
  const sessions = cats.map((cat, index) =>
    buildSession('2027-03-07T09:00', { catId: cat.id, durationMin: durations[index] }),
  );
  return { cats, days: calculateWeekStats(groupSessionsByMonth(sessions), '2027-03-01').days };
}

function layOutWeek(durations) {
  const { days, cats } = buildWeek(durations);
  return layOutBars(days, cats, PLOT_SIZE);
}

describe('layOutBars', () => {
  it('has an axis and no bars in a week without play', () => {
    expect(layOutWeek([])).toEqual({ bars: [], axisMaxMinutes: 10 });
  });

  it('scales the bars to an axis that ends on a multiple of 10', () => {
    expect(layOutWeek([35, 10])).toMatchObject({
      axisMaxMinutes: 40,
      bars: [{ height: 105 }, { height: 30 }],
    });
  });

  it('puts the bars of a few cats side by side', () => {
    const [firstBar, secondBar] = layOutWeek([10, 10, 10]).bars;

    expect(secondBar.x).toBeGreaterThan(firstBar.x + firstBar.width);
  });

  it('stacks the bars of many cats', () => {
    expect(layOutWeek([10, 10, 10, 10]).bars.map(bar => bar.y)).toEqual([90, 60, 30, 0]);
  });

  it('gives eight cats eight colors', () => {
    expect(uniq(layOutWeek(Array(8).fill(10)).bars.map(bar => bar.color))).toHaveLength(8);
  });

  it.each([1, 3, 8])('keeps the bars of %i cats visible and inside their day', catCount => {
    const { bars } = layOutWeek(Array(catCount).fill(180));

    expect(bars).toHaveLength(catCount);
    for (const { x, y, width } of bars) {
      expect(width).toBeGreaterThanOrEqual(7);
      expect(x).toBeGreaterThanOrEqual((PLOT_SIZE.width * 6) / 7);
      expect(x + width).toBeLessThanOrEqual(PLOT_SIZE.width);
      expect(y).toBeGreaterThanOrEqual(0);
    }
  });
});

describe('describeDayMinutes', () => {
  it('returns "No play" when no cat played', () => {
    const { days, cats } = buildWeek([10]);

    expect(describeDayMinutes(days[0], cats)).toBe('No play');
  });
});
