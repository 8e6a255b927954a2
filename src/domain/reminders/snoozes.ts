import { MINUTE_MS } from '../../constants/durations';
import type { AppData } from '../../types/appData';
import type { Playtime, Snooze } from '../../types/reminder';
import type { Settings } from '../../types/settings';
import type { DeviceTime, Timestamp } from '../../types/time';
import { toIsoDateTime } from '../../utils/timeZones';
import { deferPastQuietHours } from './quietHours';
import { listActiveSlots } from './slots';

/** `fireAt` is rounded to the minute, like every other reminder, and is outside quiet hours. */
export function createSnooze(
  playtime: Playtime,
  pressedAt: Timestamp,
  settings: Settings,
  timeZone: string,
): Snooze {
  const fireTime = (Math.round(pressedAt / MINUTE_MS) + settings.snoozeMin) * MINUTE_MS;
  return { ...playtime, fireAt: toIsoDateTime(deferPastQuietHours(fireTime, settings, timeZone)) };
}

/** Returns the stored snoozes that are still to fire, each moved out of the current quiet hours. */
export function listPendingSnoozes(data: AppData, { now, timeZone }: DeviceTime): Snooze[] {
  const activeSlotIds = listActiveSlots(data).map(slot => slot.id);
  return data.snoozes
    .filter(({ slotId, fireAt }) => activeSlotIds.includes(slotId) && Date.parse(fireAt) > now)
    .map(snooze => ({
      ...snooze,
      fireAt: toIsoDateTime(
        deferPastQuietHours(Date.parse(snooze.fireAt), data.settings, timeZone),
      ),
    }));
}
