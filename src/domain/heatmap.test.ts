import { buildCat, buildSession } from '../../test/support/builders';
import { buildHeatmap } from './heatmap';
import { groupSessionsByMonth } from './sessionsByMonth';

describe('buildHeatmap', () => {
  const cat = buildCat('Miso', { dailyGoalMin: 20 });

  it('covers 16 weeks, from a Monday to today', () => {
    const weeks = buildHeatmap({}, '2027-03-03', cat);

    expect(weeks).toHaveLength(16);
    expect(weeks[0][0].date).toBe('2026-11-16');
    expect(weeks.at(-1).at(-1).date).toBe('2027-03-03');
  });

  it('compares the cat’s total for each day with its goal', () => {
    const sessionsByMonth = groupSessionsByMonth([
      buildSession('2027-03-01T09:00', { durationMin: 19 }),
      buildSession('2027-03-02T09:00', { catId: 'otto' }),
      buildSession('2027-03-03T09:00', { durationMin: 10 }),
      buildSession('2027-03-03T18:00', { durationMin: 10 }),
    ]);

    const currentWeek = buildHeatmap(sessionsByMonth, '2027-03-03', cat).at(-1);

    expect(currentWeek.map(day => day.level)).toEqual(['belowGoal', 'none', 'goalReached']);
  });
});
