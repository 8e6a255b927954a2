import { sortBy, uniq } from 'es-toolkit/array';
import type { AppData } from '../../types/appData';
import type { Playtime, SlotKind } from '../../types/reminder';
import type { DeviceTime, IsoDateTime } from '../../types/time';
import { listUpcomingPlaytimes } from './playtimes';
import { listPendingSnoozes } from './snoozes';

export interface NextReminder {
  fireAt: IsoDateTime;
  kind: SlotKind | 'snooze';
  /** Every cat whose reminder fires at `fireAt`. */
  catIds: string[];
}

/** Finds the next reminder or snooze of `catId`, or of any cat when it is null. Ignores the cap. */
export function findNextReminder(
  data: AppData,
  deviceTime: DeviceTime,
  catId: string | null,
): NextReminder | null {
  const isSelected = (playtime: Playtime) => catId === null || playtime.catId === catId;
  const snoozes = listPendingSnoozes(data, deviceTime).map(snooze => ({
    ...snooze,
    kind: 'snooze' as const,
  }));
  const reminders = listUpcomingPlaytimes(data, deviceTime, playtimes =>
    playtimes.some(isSelected),
  ).map(playtime => ({
    ...playtime,
    fireAt: playtime.playtimeAt,
    kind: data.slots.find(slot => slot.id === playtime.slotId)?.kind ?? 'custom',
  }));

  const candidates = sortBy([...snoozes, ...reminders].filter(isSelected), ['fireAt']);
  const [nearest] = candidates;
  if (nearest === undefined) {
    return null;
  }
  const simultaneous = candidates.filter(({ fireAt }) => fireAt === nearest.fireAt);
  return {
    fireAt: nearest.fireAt,
    kind: nearest.kind,
    catIds: uniq(simultaneous.map(candidate => candidate.catId)),
  };
}
