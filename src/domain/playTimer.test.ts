import { MINUTE_MS, SECOND_MS } from '../constants/durations';
import { buildTimerPrefill, createTimer, getElapsedMs, pauseTimer, resumeTimer } from './playTimer';

const START_TIME = Date.parse('2027-03-01T17:00:00Z');
const TIMER = createTimer(['miso'], 'ball', START_TIME);

const addMinutes = minutes => START_TIME + minutes * MINUTE_MS;

describe('the elapsed time', () => {
  it('is constant during a pause', () => {
    expect(getElapsedMs(pauseTimer(TIMER, addMinutes(2)), addMinutes(9))).toBe(2 * MINUTE_MS);
  });

  it('is unchanged by a second pause', () => {
    const timer = pauseTimer(pauseTimer(TIMER, addMinutes(2)), addMinutes(5));

    expect(getElapsedMs(timer, addMinutes(9))).toBe(2 * MINUTE_MS);
  });

  it('is unchanged by resuming a running timer', () => {
    expect(getElapsedMs(resumeTimer(TIMER, addMinutes(2)), addMinutes(9))).toBe(9 * MINUTE_MS);
  });

  it('is not negative after the clock is set back', () => {
    expect(getElapsedMs(TIMER, addMinutes(-60))).toBe(0);
  });
});

describe('buildTimerPrefill', () => {
  it.each([
    [0, 1],
    [59, 1],
    [89, 1],
    [90, 2],
  ])('counts %i seconds as %i min', (seconds, expectedMin) => {
    const { timerResult } = buildTimerPrefill(TIMER, START_TIME + seconds * SECOND_MS);

    expect(timerResult.durationMin).toBe(expectedMin);
  });
});
