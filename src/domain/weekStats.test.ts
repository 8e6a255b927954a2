import { range } from 'es-toolkit';
import fc from 'fast-check';
import { buildSession } from '../../test/support/builders';
import {
  CAT_IDS,
  dayIndexArbitrary,
  formatDayIndex,
  PROPERTY_OPTIONS,
  sessionsArbitrary,
} from '../../test/support/sessionArbitraries';
import { getWeekStart } from '../utils/localDates';
import { groupSessionsByMonth } from './sessionsByMonth';
import { calculateWeekChange, calculateWeekStats } from './weekStats';

const MONDAY = '2027-03-01';

function sumReferenceMinutes(sessions, dates, catIds) {
  return sessions
    .filter(({ catId }) => catIds.includes(catId))
    .filter(({ localStartAt }) => dates.some(date => localStartAt.startsWith(date)))
    .reduce((totalMin, { durationMin }) => totalMin + durationMin, 0);
}

describe('weekly minutes', () => {
  it('equal plain sums from Monday to Sunday for any sessions', () => {
    fc.assert(
      fc.property(sessionsArbitrary, dayIndexArbitrary, (sessions, todayIndex) => {
        const mondayIndex = todayIndex - (todayIndex % 7);
        const dates = range(mondayIndex, mondayIndex + 7).map(formatDayIndex);

        const stats = calculateWeekStats(
          groupSessionsByMonth(sessions),
          getWeekStart(formatDayIndex(todayIndex)),
        );

        expect(stats.totalMin).toBe(sumReferenceMinutes(sessions, dates, CAT_IDS));
        for (const catId of CAT_IDS) {
          expect(stats.minutesByCat[catId] ?? 0).toBe(
            sumReferenceMinutes(sessions, dates, [catId]),
          );
          expect(stats.days.map(day => day.minutesByCat[catId] ?? 0)).toEqual(
            dates.map(date => sumReferenceMinutes(sessions, [date], [catId])),
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the top toy', () => {
  /** `plays` holds the fields of one session a day, from Monday. */
  function findTopToy(...plays) {
    const sessions = plays.map((fields, index) =>
      buildSession(`2027-03-0${index + 1}T09:00`, fields),
    );
    return calculateWeekStats(groupSessionsByMonth(sessions), MONDAY).topToy;
  }
  const buildPlay = (toy, durationMin) => ({ toy, durationMin });

  it('is null in a week without play', () => {
    expect(findTopToy()).toBeNull();
  });

  it('has the most minutes', () => {
    expect(findTopToy(buildPlay('ball', 11), buildPlay('wand', 5), buildPlay('wand', 5))).toBe(
      'ball',
    );
  });

  it('has the most sessions when minutes tie', () => {
    expect(findTopToy(buildPlay('ball', 5), buildPlay('ball', 5), buildPlay('wand', 10))).toBe(
      'ball',
    );
  });

  it('was used last when minutes and sessions tie', () => {
    expect(findTopToy(buildPlay('wand', 5), buildPlay('ball', 5), buildPlay('laser', 5))).toBe(
      'laser',
    );
  });
});

describe('calculateWeekChange', () => {
  const sessionsByMonth = groupSessionsByMonth([
    buildSession('2027-02-23T23:59', { durationMin: 10 }),
    buildSession('2027-02-24T00:00', { durationMin: 60 }),
    buildSession('2027-03-01T09:00', { durationMin: 25 }),
    buildSession('2027-03-08T09:00', { durationMin: 5 }),
  ]);

  it('compares the current week with the same days of the week before', () => {
    expect(calculateWeekChange(sessionsByMonth, MONDAY, '2027-03-02')).toBe(15);
  });

  it('compares a past week with the whole week before', () => {
    expect(calculateWeekChange(sessionsByMonth, MONDAY, '2027-03-09')).toBe(-45);
  });
});
