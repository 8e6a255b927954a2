import dayjs from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';
import type { DateRange, LocalDate, LocalMonth, TimeOfDay } from '../types/time';
import { countDaysBetween, getLocalMonth, joinDateAndTime } from './localDates';
import { formatList } from './textFormats';

dayjs.extend(utcPlugin);

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Formats a wall-clock string with a dayjs `pattern`, independently of the device's time zone. */
export function formatWallClock(value: string, pattern: string): string {
  return dayjs.utc(value).format(pattern);
}

/** "18:00" or "6:00 PM" */
export function formatTimeOfDay(time: TimeOfDay, is24Hour: boolean): string {
  return is24Hour ? time : formatWallClock(joinDateAndTime('1970-01-01', time), 'h:mm A');
}

/** "22:00" or "10 PM", for a `time` on the hour. */
export function formatHour(time: TimeOfDay, is24Hour: boolean): string {
  return is24Hour ? time : formatTimeOfDay(time, false).replace(':00', '');
}

/** "January 2027" */
export function formatMonth(month: LocalMonth): string {
  return formatWallClock(month, 'MMMM YYYY');
}

/** "January 2027 and March 2027" */
export function formatMonthList(months: readonly LocalMonth[]): string {
  return formatList(months.map(formatMonth));
}

function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** "14 Jan", with the year when it differs from that of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatWallClock(date, isSameYear(date, today) ? 'D MMM' : 'D MMM YYYY');
}

/** "Thursday, 14 January", with the year when it differs from that of `today`. */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return formatWallClock(date, isSameYear(date, today) ? 'dddd, D MMMM' : 'dddd, D MMMM YYYY');
}

/** "Yesterday", "Today" or "Tomorrow". Any other date is formatted by `formatOtherDate`. */
export function formatRelativeDate(
  date: LocalDate,
  today: LocalDate,
  formatOtherDate = formatShortDate,
): string {
  return RELATIVE_DAY_LABELS.get(countDaysBetween(today, date)) ?? formatOtherDate(date, today);
}

/** "11 Jan", "11 – 17 Jan" or "28 Dec 2026 – 3 Jan" */
export function formatDateRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  if (startDate === endDate) {
    return formatShortDate(endDate, today);
  }
  const isWithinMonth = getLocalMonth(startDate) === getLocalMonth(endDate);
  const startText = isWithinMonth
    ? formatWallClock(startDate, 'D')
    : formatShortDate(startDate, today);
  return `${startText} – ${formatShortDate(endDate, today)}`;
}
