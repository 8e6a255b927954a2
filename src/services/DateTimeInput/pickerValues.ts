import { getTimeZone } from 'react-native-localize';
import type { DateTimeInputProps } from '../../types/services/dateTimeInput';
import type { LocalDate, TimeOfDay } from '../../types/time';
import { getLocalDate, getTimeOfDay, joinDateAndTime } from '../../utils/localDates';
import { toLocalDateTime, toTimestamp } from '../../utils/timeZones';

type Mode = DateTimeInputProps['mode'];

/** Completes a time of day to an instant. The picker does not show it. */
const REFERENCE_DATE = '2001-01-01';

/**
 * Times use UTC, where no clock change skips one. Dates use the device's zone, because Android's
 * calendar reads `minimumDate` and `maximumDate` in that zone whatever `timeZoneName` is.
 */
function getPickerTimeZone(mode: Mode): string {
  return mode === 'time' ? 'UTC' : getTimeZone();
}

/** Converts wall-clock strings to the instants and the zone that the native picker takes. */
export function toPickerOptions({ mode, value, minimumDate, maximumDate }: DateTimeInputProps) {
  const timeZoneName = getPickerTimeZone(mode);
  const toDate = (date: LocalDate, time: TimeOfDay) =>
    new Date(toTimestamp(joinDateAndTime(date, time), timeZoneName));

  if (mode === 'time') {
    return { mode, timeZoneName, value: toDate(REFERENCE_DATE, value) };
  }
  return {
    mode,
    timeZoneName,
    value: toDate(value, '12:00'),
    minimumDate: minimumDate ? toDate(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? toDate(maximumDate, '23:59') : undefined,
  };
}

/** Converts the instant that the native picker reports to a `LocalDate` or a `TimeOfDay`. */
export function toInputValue(pickedDate: Date, mode: Mode): string {
  const dateTime = toLocalDateTime(pickedDate.getTime(), getPickerTimeZone(mode));
  return mode === 'time' ? getTimeOfDay(dateTime) : getLocalDate(dateTime);
}
