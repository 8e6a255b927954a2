import { HOUR_MS } from '../../constants/durations';
import type { ReminderNotification } from '../../types/services/notifications';
import type { Timestamp } from '../../types/time';

const MAX_PREFILL_AGE_MS = 12 * HOUR_MS;

/** Returns the start time of a session that is logged from `notification` at `now`. */
export function getPrefillTime(
  { type, fireAt, playtimeAt }: Pick<ReminderNotification, 'type' | 'fireAt' | 'playtimeAt'>,
  now: Timestamp,
): Timestamp {
  const scheduledTime = Math.min(Date.parse(type === 'early' ? playtimeAt : fireAt), now);
  return now - scheduledTime > MAX_PREFILL_AGE_MS ? now : scheduledTime;
}
