/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A UTC instant in the format of `Date.toISOString`. */
export type IsoDateTime = string;

/** A wall-clock value with no time zone, `YYYY-MM-DDTHH:mm`. String order is time order. */
export type LocalDateTime = string;

/** `YYYY-MM-DD` */
export type LocalDate = string;

/** `YYYY-MM` */
export type LocalMonth = string;

/** `HH:mm` */
export type TimeOfDay = string;

/** 0 (Sunday) to 6 (Saturday). */
export type Weekday = number;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The device's clock and its settings at one moment. */
export interface DeviceTime {
  /** Rounded down to the minute. */
  now: Timestamp;
  today: LocalDate;
  timeZone: string;
  is24Hour: boolean;
}
