import { range } from 'es-toolkit';
import { buildSession } from '../../test/support/builders';
import { summarizeLifetime, summarizeToday } from './catSummary';
import { groupSessionsByMonth } from './sessionsByMonth';

describe('summarizeToday', () => {
  it.each([
    ['2027-03-01', 30],
    ['2027-03-02', 0],
  ])('gives %s %i minutes of a session that starts on 1 March at 23:50', (today, expectedMin) => {
    const sessions = [buildSession('2027-03-01T23:50', { durationMin: 30 })];

    expect(summarizeToday(groupSessionsByMonth(sessions), 'miso', today).totalMin).toBe(
      expectedMin,
    );
  });
});

describe('the toy with the most zoomies', () => {
  function findZoomiesToy(...toyCounts) {
    const sessions = toyCounts.flatMap(({ toy, zoomiesCount, sessionCount }) =>
      range(sessionCount).map(index =>
        buildSession('2027-03-01T09:00', { toy, mood: index < zoomiesCount ? 'zoomies' : 'meh' }),
      ),
    );
    return summarizeLifetime(groupSessionsByMonth(sessions), 'miso').zoomiesToy;
  }

  it('has the highest share of zoomies, however often another is used', () => {
    const wand = { toy: 'wand', zoomiesCount: 6, sessionCount: 20 };
    const ball = { toy: 'ball', zoomiesCount: 4, sessionCount: 5 };

    expect(findZoomiesToy(wand, ball)).toEqual(ball);
  });

  it('is null until two toys have five sessions each', () => {
    const wand = { toy: 'wand', zoomiesCount: 6, sessionCount: 20 };
    const ball = { toy: 'ball', zoomiesCount: 4, sessionCount: 4 };

    expect(findZoomiesToy(wand, ball)).toBeNull();
  });

  it('is null when no toy has had zoomies', () => {
    const wand = { toy: 'wand', zoomiesCount: 0, sessionCount: 5 };
    const ball = { toy: 'ball', zoomiesCount: 0, sessionCount: 5 };

    expect(findZoomiesToy(wand, ball)).toBeNull();
  });
});
