import type { AppData } from '../../types/appData';
import type { Playtime } from '../../types/reminder';
import type { DeviceTime } from '../../types/time';
import { getResumeDate, isAnsweredBy, listPlaytimesOn, listSessionsNear } from './playtimes';
import { listPendingSnoozes } from './snoozes';

/**
 * Returns today's most recent playtime that was neither logged nor snoozed, once for each cat that
 * shares it. Considers `catId`, or every cat when it is null.
 */
export function listUnansweredPlaytimes(
  data: AppData,
  deviceTime: DeviceTime,
  catId: string | null,
): Playtime[] {
  const { now, today, timeZone } = deviceTime;
  if (getResumeDate(data.settings, today) !== null) {
    return [];
  }
  const sessions = listSessionsNear(data, today);
  const snoozedSlotIds = listPendingSnoozes(data, deviceTime).map(snooze => snooze.slotId);
  const isAfterCatWasAdded = (playtime: Playtime) =>
    data.cats.some(cat => cat.id === playtime.catId && cat.createdAt <= playtime.playtimeAt);

  const playtimes = listPlaytimesOn(data, today, timeZone)
    .filter(playtime => catId === null || playtime.catId === catId)
    .filter(playtime => Date.parse(playtime.playtimeAt) <= now && isAfterCatWasAdded(playtime))
    .filter(
      playtime => !snoozedSlotIds.includes(playtime.slotId) && !isAnsweredBy(playtime, sessions),
    );
  return playtimes.filter(({ playtimeAt }) => playtimeAt === playtimes.at(-1)?.playtimeAt);
}
