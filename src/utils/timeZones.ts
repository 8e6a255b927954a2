import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';
import type { IsoDateTime, LocalDate, LocalDateTime, TimeOfDay, Timestamp } from '../types/time';
import { getLocalDate, getTimeOfDay } from './localDates';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

// Hermes caches the UTC offset of `Date` across a zone change, so `timeZone` is always explicit.

export function toLocalDateTime(instant: Timestamp | IsoDateTime, timeZone: string): LocalDateTime {
  return dayjs(instant).tz(timeZone).format('YYYY-MM-DDTHH:mm');
}

export function toLocalDate(instant: Timestamp | IsoDateTime, timeZone: string): LocalDate {
  return getLocalDate(toLocalDateTime(instant, timeZone));
}

export function toTimeOfDay(instant: Timestamp | IsoDateTime, timeZone: string): TimeOfDay {
  return getTimeOfDay(toLocalDateTime(instant, timeZone));
}

/**
 * A `dateTime` that a clock change skips moves later by the length of the gap. One that a clock
 * change repeats resolves to its first occurrence.
 */
export function toTimestamp(dateTime: LocalDateTime, timeZone: string): Timestamp {
  return dayjs.tz(dateTime, timeZone).valueOf();
}

export function toIsoDateTime(timestamp: Timestamp): IsoDateTime {
  return new Date(timestamp).toISOString();
}
