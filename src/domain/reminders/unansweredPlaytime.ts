import { maxBy } from 'es-toolkit/array';
import type { AppData } from '../../types/appData';
import type { Playtime } from '../../types/reminder';
import type { DeviceTime } from '../../types/time';
import { getResumeDate, isAnsweredBy, listPlaytimesOn, listPlayStartsNear } from './playtimes';
import { listPendingSnoozes } from './snoozes';

/**
 * Finds today's most recent playtime that was neither logged nor snoozed. Considers `catId`, or every
 * cat when it is null.
 */
export function findUnansweredPlaytime(
  data: AppData,
  deviceTime: DeviceTime,
  catId: string | null,
): Playtime | null {
  const { now, today, timeZone } = deviceTime;
  if (getResumeDate(data.settings, today) !== null) {
    return null;
  }
  const playStarts = listPlayStartsNear(data, today);
  const snoozedSlotIds = listPendingSnoozes(data, deviceTime).map(snooze => snooze.slotId);
  const isAfterCatWasAdded = (playtime: Playtime) =>
    data.cats.some(cat => cat.id === playtime.catId && cat.createdAt <= playtime.playtimeAt);

  const playtimes = listPlaytimesOn(data, today, timeZone)
    .filter(playtime => catId === null || playtime.catId === catId)
    .filter(playtime => Date.parse(playtime.playtimeAt) <= now && isAfterCatWasAdded(playtime))
    .filter(
      playtime => !snoozedSlotIds.includes(playtime.slotId) && !isAnsweredBy(playtime, playStarts),
    );
  return maxBy(playtimes, ({ playtimeAt }) => Date.parse(playtimeAt)) ?? null;
}
