import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/durations';

function splitDuration(durationMs: number) {
  return {
    days: Math.floor(durationMs / DAY_MS),
    hours: Math.floor((durationMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "2d 3h", "1h 24m", "24m" or, in the last minute, "45s". Partial minutes and seconds round up. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs < MINUTE_MS) {
    return `${Math.max(0, Math.ceil(remainingMs / SECOND_MS))}s`;
  }
  const { days, hours, minutes } = splitDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
  if (days > 0) {
    return `${days}d ${hours}h`;
  }
  return hours > 0 ? `${hours}h ${minutes}m` : `${minutes}m`;
}

/** "12:24" or "1:02:24" */
export function formatElapsedTime(elapsedMs: number): string {
  const { days, hours, minutes, seconds } = splitDuration(elapsedMs);
  const totalHours = days * 24 + hours;
  const leadingUnits = totalHours > 0 ? `${totalHours}:${padTwoDigits(minutes)}` : minutes;
  return `${leadingUnits}:${padTwoDigits(seconds)}`;
}
