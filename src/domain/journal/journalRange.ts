import type { SessionsByMonth } from '../../types/session';
import type { DateRange, LocalDate } from '../../types/time';
import { formatWallClock } from '../../utils/dateFormats';
import { getLocalDate, getLocalMonth, getTrailingRange } from '../../utils/localDates';
import { filterByCat, listAllSessions } from '../sessionQueries';

export const RANGE_PRESETS = ['last7Days', 'last30Days', 'thisYear', 'allTime'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** A preset, which follows the current date, or fixed dates. */
export type RangeSelection = RangePreset | DateRange;

function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

/** Ends after `today` when a session does, which happens after traveling west. */
function getAllTimeRange(
  sessionsByMonth: SessionsByMonth,
  today: LocalDate,
  catId: string | null,
): DateRange {
  const sessions = filterByCat(listAllSessions(sessionsByMonth), catId);
  const oldestDate = getLocalDate(sessions.at(-1)?.localStartAt ?? today);
  const newestDate = getLocalDate(sessions[0]?.localStartAt ?? today);
  return { startDate: oldestDate, endDate: newestDate > today ? newestDate : today };
}

export function resolveRange(
  sessionsByMonth: SessionsByMonth,
  today: LocalDate,
  catId: string | null,
  selection: RangeSelection,
): DateRange {
  switch (selection) {
    case 'last7Days':
      return getTrailingRange(today, 7);
    case 'last30Days':
      return getTrailingRange(today, 30);
    case 'thisYear':
      return { startDate: `${getYear(today)}-01-01`, endDate: today };
    case 'allTime':
      return getAllTimeRange(sessionsByMonth, today, catId);
    default:
      return selection;
  }
}

/** Moves `endDate` too when the range would otherwise be reversed. */
export function changeStartDate({ endDate }: DateRange, startDate: LocalDate): DateRange {
  return { startDate, endDate: startDate > endDate ? startDate : endDate };
}

/** Moves `startDate` too when the range would otherwise be reversed. */
export function changeEndDate({ startDate }: DateRange, endDate: LocalDate): DateRange {
  return { startDate: startDate > endDate ? endDate : startDate, endDate };
}

/** Uses no-break spaces, so that a range wraps only at its dash. */
function formatUnbreakableDate(date: LocalDate, pattern: string): string {
  return formatWallClock(date, pattern).replaceAll(' ', '\u00a0');
}

/** "1 – 7 Mar 2027". Always has the year, because a journal is read years later. */
export function formatJournalRange({ startDate, endDate }: DateRange): string {
  const endText = formatUnbreakableDate(endDate, 'D MMM YYYY');
  if (startDate === endDate) {
    return endText;
  }
  if (getLocalMonth(startDate) === getLocalMonth(endDate)) {
    return `${formatWallClock(startDate, 'D')} – ${endText}`;
  }
  const startPattern = getYear(startDate) === getYear(endDate) ? 'D MMM' : 'D MMM YYYY';
  return `${formatUnbreakableDate(startDate, startPattern)} – ${endText}`;
}
