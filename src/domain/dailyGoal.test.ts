import { calculateGoalProgress } from './dailyGoal';

describe('calculateGoalProgress', () => {
  it.each([
    ['is empty before any play', 0, { fraction: 0, remainingMin: 20 }],
    ['rounds the remaining minutes up', 19.75, { fraction: 0.9875, remainingMin: 1 }],
    ['stays complete past the goal', 45, { fraction: 1, remainingMin: 0 }],
  ])('%s', (_, playedMin, expectedProgress) => {
    expect(calculateGoalProgress(playedMin, 20)).toEqual(expectedProgress);
  });
});
