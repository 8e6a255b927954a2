import { HOUR_MS } from '../../constants/durations';
import type { AppData } from '../../types/appData';
import type { ReminderNotification } from '../../types/services/notifications';
import type { DeviceTime } from '../../types/time';
import { toLocalDate } from '../../utils/timeZones';
import { getResumeDate, listPlaytimesOn } from './playtimes';
import { isSuppressedAt } from './quietHours';
import { listActiveSlots } from './slots';

/** An inexact Android alarm can be an hour late, and Doze then spaces out the queued ones. */
const MAX_DELIVERY_DELAY_MS = 2 * HOUR_MS;

/** A snooze needs only its slot. Any other notification also needs its playtime to be unchanged. */
function matchesSchedule(
  { type, playtimeAt, targets }: ReminderNotification,
  data: AppData,
  timeZone: string,
): boolean {
  const isTarget = (slotId: string) => targets.some(target => target.slotId === slotId);
  if (type === 'snooze') {
    return listActiveSlots(data).some(slot => isTarget(slot.id));
  }
  return listPlaytimesOn(data, toLocalDate(playtimeAt, timeZone), timeZone).some(
    playtime => isTarget(playtime.slotId) && playtime.playtimeAt === playtimeAt,
  );
}

/** Returns whether a pending notification is due, still applies, and may yet be displayed. */
export function isAwaitingDelivery(
  notification: ReminderNotification,
  data: AppData,
  { now, today, timeZone }: DeviceTime,
): boolean {
  const { type, fireAt, playtimeAt } = notification;
  const fireTime = Date.parse(fireAt);
  const expiryTime = type === 'early' ? Date.parse(playtimeAt) : fireTime + MAX_DELIVERY_DELAY_MS;
  return (
    fireTime <= now &&
    now < expiryTime &&
    getResumeDate(data.settings, today) === null &&
    !isSuppressedAt(fireTime, data.settings, timeZone) &&
    matchesSchedule(notification, data, timeZone)
  );
}
