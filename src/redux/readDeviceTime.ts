import { MINUTE_MS } from '../constants/durations';
import type { CoreServices } from '../types/services';
import type { Clock } from '../types/services/device';
import type { DeviceTime, Timestamp } from '../types/time';
import { toLocalDate } from '../utils/timeZones';

export function readCurrentMinute(clock: Clock): Timestamp {
  return Math.floor(clock.getTime() / MINUTE_MS) * MINUTE_MS;
}

export function readDeviceTime({ clock, device }: CoreServices): DeviceTime {
  const now = readCurrentMinute(clock);
  const timeZone = device.getTimeZone();
  return { now, today: toLocalDate(now, timeZone), timeZone, is24Hour: device.uses24HourClock() };
}
