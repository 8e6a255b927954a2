import { weakMapMemoize } from 'reselect';
import type { SessionsByMonth } from '../types/session';
import type { LocalDate } from '../types/time';
import { findPartitionIndex } from '../utils/binarySearch';
import { countDaysBetween } from '../utils/localDates';
import { collectFromMonths, groupPlayDatesByCat } from './sessionQueries';

/** Returns the distinct days on which `catId` played, newest first. */
export const listPlayDates = weakMapMemoize((sessionsByMonth: SessionsByMonth, catId: string) =>
  collectFromMonths(sessionsByMonth, sessions => groupPlayDatesByCat(sessions).get(catId) ?? []),
);

/**
 * Counts the consecutive days from `playDates[startIndex]` backward. The dates are distinct and
 * sorted, so a run is unbroken for as long as the distance in days equals the distance in indexes.
 */
function countConsecutiveDays(playDates: readonly LocalDate[], startIndex: number): number {
  const latestDate = playDates[startIndex];
  return findPartitionIndex(playDates.length - startIndex, offset => {
    const date = playDates[startIndex + offset];
    return (
      date !== undefined &&
      latestDate !== undefined &&
      countDaysBetween(date, latestDate) === offset
    );
  });
}

/** Counts back from `today`, or from yesterday if `today` is not in `playDates`. */
export function calculateStreak(playDates: readonly LocalDate[], today: LocalDate): number {
  // A date after `today` exists when a session was logged in a time zone further east.
  const latestIndex = playDates.findIndex(date => date <= today);
  const latestDate = playDates[latestIndex];
  const isCurrent = latestDate !== undefined && countDaysBetween(latestDate, today) <= 1;
  return isCurrent ? countConsecutiveDays(playDates, latestIndex) : 0;
}

export function calculateBestStreak(playDates: readonly LocalDate[]): number {
  let bestStreak = 0;
  let startIndex = 0;
  while (startIndex < playDates.length) {
    const streak = countConsecutiveDays(playDates, startIndex);
    bestStreak = Math.max(bestStreak, streak);
    startIndex += Math.max(streak, 1);
  }
  return bestStreak;
}
