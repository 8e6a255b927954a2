import { uniq } from 'es-toolkit/array';
import { weakMapMemoize } from 'reselect';
import { MINUTE_MS } from '../../constants/durations';
import type { AppData } from '../../types/appData';
import type { Playtime, ReminderType } from '../../types/reminder';
import type { ReminderNotification } from '../../types/services/notifications';
import type { DeviceTime, IsoDateTime } from '../../types/time';
import { formatTimeOfDay } from '../../utils/dateFormats';
import { toTimeOfDay } from '../../utils/timeZones';
import { filterCatsById, formatCatNames } from '../cats';
import { getUsualPlay } from '../sessionForm';
import { getCatPrefs } from './slots';

/** Playtimes at one instant that share a notification. The first one determines its id and sound. */
export type PlaytimeGroup = [Playtime, ...Playtime[]];

export interface PlanEntry {
  type: ReminderType;
  fireAt: IsoDateTime;
  playtimes: PlaytimeGroup;
}

/** Memoized, because zone conversion is slow and a reminder shares its playtime with its nudge. */
const formatPlaytime = weakMapMemoize(
  ({ timeZone, is24Hour }: DeviceTime, playtimeAt: IsoDateTime) =>
    formatTimeOfDay(toTimeOfDay(playtimeAt, timeZone), is24Hour),
);

function buildMessage(
  { type, fireAt, playtimes: [{ playtimeAt }] }: PlanEntry,
  catNames: string,
  deviceTime: DeviceTime,
) {
  const time = formatPlaytime(deviceTime, playtimeAt);
  switch (type) {
    case 'main':
      return { title: `Time to play with ${catNames}`, body: `It’s your ${time} playtime.` };
    case 'snooze':
      return {
        title: `Ready to play with ${catNames}?`,
        body: `You snoozed the ${time} playtime.`,
      };
    case 'early': {
      const leadMin = (Date.parse(playtimeAt) - Date.parse(fireAt)) / MINUTE_MS;
      return {
        title: `Playtime with ${catNames} in ${leadMin} min`,
        body: `Find a toy for ${time}.`,
      };
    }
  }
}

function findSharedUsualDuration(data: AppData, catIds: readonly string[]): number | null {
  const durations = uniq(
    catIds.map(catId => getUsualPlay(data.sessionsByMonth, catId).durationMin),
  );
  return durations.length === 1 ? (durations[0] ?? null) : null;
}

export function buildNotification(
  entry: PlanEntry,
  data: AppData,
  deviceTime: DeviceTime,
): ReminderNotification {
  const { type, fireAt, playtimes } = entry;
  const [firstPlaytime] = playtimes;
  const catIds = playtimes.map(playtime => playtime.catId);
  const quickLogMin = findSharedUsualDuration(data, catIds);
  return {
    id: `${type}/${firstPlaytime.slotId}/${firstPlaytime.playtimeAt}`,
    type,
    fireAt,
    playtimeAt: firstPlaytime.playtimeAt,
    targets: playtimes.map(({ catId, slotId }) => ({ catId, slotId })),
    sound: getCatPrefs(data.prefs, firstPlaytime.catId).sound,
    quickLogTitle: quickLogMin === null ? 'Played as usual' : `Played ${quickLogMin} min`,
    quickLogMin,
    ...buildMessage(entry, formatCatNames(filterCatsById(data.cats, catIds)), deviceTime),
  };
}

export function listNotificationPlaytimes({
  targets,
  playtimeAt,
}: ReminderNotification): Playtime[] {
  return targets.map(target => ({ ...target, playtimeAt }));
}
