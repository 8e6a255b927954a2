import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  dayIndexArbitrary,
  formatDayIndex,
  PROPERTY_OPTIONS,
  sessionsArbitrary,
} from '../../test/support/sessionArbitraries';
import { groupSessionsByMonth } from './sessionsByMonth';
import { calculateBestStreak, calculateStreak, listPlayDates } from './streaks';

function calculateReferenceStreak(sessions, todayIndex) {
  const hasPlay = dayIndex =>
    sessions.some(
      ({ catId, localStartAt }) =>
        catId === 'miso' && localStartAt.startsWith(formatDayIndex(dayIndex)),
    );
  const startIndex = hasPlay(todayIndex) ? todayIndex : todayIndex - 1;
  let streak = 0;
  while (hasPlay(startIndex - streak)) {
    streak += 1;
  }
  return streak;
}

describe('calculateStreak', () => {
  it.each([
    ['is 0 with no play', [], 0],
    ['counts back from today', ['2028-03-01', '2028-02-29', '2028-02-28'], 3],
    ['counts back from yesterday before today’s play', ['2028-02-29', '2028-02-28'], 2],
    ['is 0 after a missed day', ['2028-02-28', '2028-02-27'], 0],
    ['ignores a day after today', ['2028-03-02', '2028-03-01'], 1],
  ])('%s', (_, playDates, expectedStreak) => {
    expect(calculateStreak(playDates, '2028-03-01')).toBe(expectedStreak);
  });

  it('equals a day-by-day count for any sessions', () => {
    fc.assert(
      fc.property(sessionsArbitrary, dayIndexArbitrary, (sessions, todayIndex) => {
        const playDates = listPlayDates(groupSessionsByMonth(sessions), 'miso');

        expect(calculateStreak(playDates, formatDayIndex(todayIndex))).toBe(
          calculateReferenceStreak(sessions, todayIndex),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateBestStreak', () => {
  it('equals the highest day-by-day count for any sessions', () => {
    fc.assert(
      fc.property(sessionsArbitrary, sessions => {
        const playDates = listPlayDates(groupSessionsByMonth(sessions), 'miso');
        const streaks = range(21).map(dayIndex => calculateReferenceStreak(sessions, dayIndex));

        expect(calculateBestStreak(playDates)).toBe(Math.max(...streaks));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
