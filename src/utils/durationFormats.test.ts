import { SECOND_MS } from '../constants/durations';
import { formatCountdown, formatElapsedTime } from './durationFormats';

describe('formatCountdown', () => {
  it.each([
    [-5, '0s'],
    [59, '59s'],
    [60, '1m'],
    [61, '2m'],
    [3599, '1h 0m'],
    [5040, '1h 24m'],
    [183_600, '2d 3h'],
  ])('formats %i seconds as "%s"', (seconds, expectedText) => {
    expect(formatCountdown(seconds * SECOND_MS)).toBe(expectedText);
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [0, '0:00'],
    [3599, '59:59'],
    [3725, '1:02:05'],
    [90_000, '25:00:00'],
  ])('formats %i seconds as "%s"', (seconds, expectedText) => {
    expect(formatElapsedTime(seconds * SECOND_MS)).toBe(expectedText);
  });
});
