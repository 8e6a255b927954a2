import { DAY_MS } from '../constants/durations';
import type {
  DateRange,
  LocalDate,
  LocalDateTime,
  LocalMonth,
  TimeOfDay,
  Weekday,
} from '../types/time';

// Calendar arithmetic on wall-clock strings. `Date` parses a `LocalDate` as midnight UTC, where every
// day has the same length, so no result depends on the device's time zone.

export function getLocalMonth(value: LocalDate | LocalDateTime): LocalMonth {
  return value.slice(0, 7);
}

export function getLocalDate(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimeOfDay(dateTime: LocalDateTime): TimeOfDay {
  return dateTime.slice(11);
}

export function joinDateAndTime(date: LocalDate, time: TimeOfDay): LocalDateTime {
  return `${date}T${time}`;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(new Date(Date.parse(date) + dayCount * DAY_MS).toISOString());
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  const daysSinceMonday = (getWeekday(date) + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function getWeekRange(weekStart: LocalDate): DateRange {
  return { startDate: weekStart, endDate: addDays(weekStart, 6) };
}

/** Returns the range of `dayCount` days that ends on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getLocalMonth(firstDay.toISOString());
}

export function getMonthRange(month: LocalMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function clampMonth(
  month: LocalMonth,
  minimum: LocalMonth,
  maximum: LocalMonth,
): LocalMonth {
  if (month < minimum) {
    return minimum;
  }
  return month > maximum ? maximum : month;
}
