import { groupBy, sortBy } from 'es-toolkit/array';
import { MINUTE_MS } from '../../constants/durations';
import type { AppData } from '../../types/appData';
import type { Playtime } from '../../types/reminder';
import type { ReminderNotification } from '../../types/services/notifications';
import type { DeviceTime } from '../../types/time';
import { toIsoDateTime } from '../../utils/timeZones';
import { buildNotification, type PlanEntry, type PlaytimeGroup } from './notificationContent';
import { listUpcomingPlaytimes } from './playtimes';
import { isSuppressedAt } from './quietHours';
import { getCatPrefs } from './slots';
import { listPendingSnoozes } from './snoozes';

/** The number of pending notifications that iOS keeps per app. */
const MAX_PENDING_COUNT = 64;
/** A reminder and its nudge. */
const MAX_ENTRIES_PER_PLAYTIME = 2;

const LAST_REMINDER_SUFFIX = ' Open Pouncebook to keep reminders coming.';

/** Groups `playtimes` by `getKey` if reminders are combined, and otherwise returns groups of one. */
function groupPlaytimes<Item extends Playtime>(
  data: AppData,
  playtimes: readonly Item[],
  getKey: (playtime: Item) => string,
): [Item, ...Item[]][] {
  return data.settings.combineReminders
    ? (Object.values(groupBy(playtimes, getKey)) as [Item, ...Item[]][])
    : playtimes.map(playtime => [playtime]);
}

function listSnoozeEntries(data: AppData, deviceTime: DeviceTime): PlanEntry[] {
  const snoozes = listPendingSnoozes(data, deviceTime);
  return groupPlaytimes(data, snoozes, ({ playtimeAt, fireAt }) => `${playtimeAt} ${fireAt}`).map(
    playtimes => ({ type: 'snooze', fireAt: playtimes[0].fireAt, playtimes }),
  );
}

/** A group gets at most one nudge, with the longest lead time that any of its cats has. */
function findNudgeEntry(
  playtimes: PlaytimeGroup,
  data: AppData,
  { now, timeZone }: DeviceTime,
): PlanEntry | null {
  const leadMinutes = playtimes
    .map(({ catId }) => getCatPrefs(data.prefs, catId))
    .filter(prefs => prefs.earlyNudge)
    .map(prefs => prefs.earlyLeadMin);
  if (leadMinutes.length === 0) {
    return null;
  }
  const fireTime = Date.parse(playtimes[0].playtimeAt) - Math.max(...leadMinutes) * MINUTE_MS;
  const canFire = fireTime > now && !isSuppressedAt(fireTime, data.settings, timeZone);
  return canFire ? { type: 'early', fireAt: toIsoDateTime(fireTime), playtimes } : null;
}

/** Each nudge follows its reminder, so no prefix of the result has a nudge without its reminder. */
function buildSlotEntries(
  upcomingPlaytimes: readonly Playtime[],
  data: AppData,
  deviceTime: DeviceTime,
): PlanEntry[] {
  const groups = groupPlaytimes(data, upcomingPlaytimes, playtime => playtime.playtimeAt);
  return groups.flatMap(playtimes => {
    const reminder: PlanEntry = { type: 'main', fireAt: playtimes[0].playtimeAt, playtimes };
    const nudge = findNudgeEntry(playtimes, data, deviceTime);
    return nudge ? [reminder, nudge] : [reminder];
  });
}

function listSlotEntries(data: AppData, deviceTime: DeviceTime): PlanEntry[] {
  const fillsPlan = (playtimes: readonly Playtime[]) =>
    playtimes.length * MAX_ENTRIES_PER_PLAYTIME >= MAX_PENDING_COUNT &&
    buildSlotEntries(playtimes, data, deviceTime).length >= MAX_PENDING_COUNT;
  return buildSlotEntries(listUpcomingPlaytimes(data, deviceTime, fillsPlan), data, deviceTime);
}

/** Returns the notifications that should be pending, nearest first. Snoozes always fit. */
export function buildNotificationPlan(
  data: AppData,
  deviceTime: DeviceTime,
): ReminderNotification[] {
  const entries = [...listSnoozeEntries(data, deviceTime), ...listSlotEntries(data, deviceTime)];
  const plan = sortBy(entries.slice(0, MAX_PENDING_COUNT), ['fireAt']).map(entry =>
    buildNotification(entry, data, deviceTime),
  );
  const reminders = plan.filter(({ type }) => type === 'main');
  const lastReminder = reminders.at(-1);
  return plan.map(notification =>
    notification === lastReminder
      ? { ...notification, body: notification.body + LAST_REMINDER_SUFFIX }
      : notification,
  );
}
