import { sortBy, uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { weakMapMemoize } from 'reselect';
import { HOUR_MS } from '../../constants/durations';
import type { AppData } from '../../types/appData';
import type { PlayTimer } from '../../types/playTimer';
import type { Playtime } from '../../types/reminder';
import type { Session } from '../../types/session';
import type { Settings } from '../../types/settings';
import type { DeviceTime, LocalDate, TimeOfDay } from '../../types/time';
import { addDays, getWeekday, joinDateAndTime, listDates } from '../../utils/localDates';
import { toIsoDateTime, toTimeOfDay, toTimestamp } from '../../utils/timeZones';
import { listSessionsInRange } from '../sessionQueries';
import { isSuppressedAt } from './quietHours';
import { listActiveSlots } from './slots';

const PLAN_DAY_COUNT = 14;

export type PlayStart = Pick<Session, 'catId' | 'startAt' | 'fromReminderSlotId'>;

/** Returns the day on which reminders resume, or null if they are not paused on `today`. */
export function getResumeDate({ pausedUntil }: Settings, today: LocalDate): LocalDate | null {
  return pausedUntil !== null && pausedUntil > today ? pausedUntil : null;
}

/**
 * A session answers a playtime of its cat if it starts no more than an hour before it, unless it was
 * logged from the reminder of another slot.
 */
export function isAnsweredBy(playtime: Playtime, playStarts: readonly PlayStart[]): boolean {
  const earliestStart = Date.parse(playtime.playtimeAt) - HOUR_MS;
  return playStarts.some(
    ({ catId, fromReminderSlotId, startAt }) =>
      catId === playtime.catId &&
      (fromReminderSlotId === null || fromReminderSlotId === playtime.slotId) &&
      Date.parse(startAt) >= earliestStart,
  );
}

/** A session that starts after `playtime` does not skip it: a wrong clock can date one days ahead. */
function isSkippedBy(playtime: Playtime, playStarts: readonly PlayStart[]): boolean {
  const earlierStarts = playStarts.filter(({ startAt }) => startAt <= playtime.playtimeAt);
  return isAnsweredBy(playtime, earlierStarts);
}

/** The margin of two days covers sessions whose local date belongs to another time zone. */
export function listSessionsNear(data: AppData, date: LocalDate): Session[] {
  return listSessionsInRange(data.sessionsByMonth, {
    startDate: addDays(date, -2),
    endDate: addDays(date, 2),
  });
}

/** A timer is play that has started, although no session is saved yet. */
export function listTimerStarts(timer: PlayTimer | null): PlayStart[] {
  return (
    timer?.catIds.map(catId => ({ catId, startAt: timer.startedAt, fromReminderSlotId: null })) ??
    []
  );
}

export function listPlayStartsNear(data: AppData, date: LocalDate): PlayStart[] {
  return [...listSessionsNear(data, date), ...listTimerStarts(data.timer)];
}

/** Returns the playtimes on `date` outside quiet hours, earliest first, one per cat and instant. */
export const listPlaytimesOn = weakMapMemoize(
  (data: AppData, date: LocalDate, timeZone: string): Playtime[] => {
    const weekday = getWeekday(date);
    // Zone conversion dominates the cost, and cats tend to share their times.
    const resolveInstant = memoize((time: TimeOfDay) => {
      const timestamp = toTimestamp(joinDateAndTime(date, time), timeZone);
      return isSuppressedAt(timestamp, data.settings, timeZone) ? null : toIsoDateTime(timestamp);
    });
    const playtimes = listActiveSlots(data)
      .filter(slot => slot.weekdays.includes(weekday))
      .flatMap(({ id, catId, time }) => {
        const playtimeAt = resolveInstant(time);
        return playtimeAt === null ? [] : [{ catId, slotId: id, playtimeAt }];
      });
    const distinctPlaytimes = uniqBy(
      playtimes,
      ({ catId, playtimeAt }) => `${catId} ${playtimeAt}`,
    );
    return sortBy(distinctPlaytimes, ['playtimeAt']);
  },
);

/**
 * Returns the playtimes that get a reminder, earliest first, for 14 days from now or from the end of
 * a pause. Stops after the first day on which `shouldStop` returns true for the result so far.
 */
export function listUpcomingPlaytimes(
  data: AppData,
  { now, today, timeZone }: DeviceTime,
  shouldStop: (playtimes: readonly Playtime[]) => boolean,
): Playtime[] {
  const resumeDate = getResumeDate(data.settings, today);
  const startDate = resumeDate ?? today;
  const endDate = addDays(startDate, PLAN_DAY_COUNT);
  const endTime = resumeDate === null ? toTimeOfDay(now, timeZone) : '00:00';
  const startAt = toIsoDateTime(now);
  const endAt = toIsoDateTime(toTimestamp(joinDateAndTime(endDate, endTime), timeZone));
  const playStarts = data.settings.skipAfterRecentPlay ? listPlayStartsNear(data, today) : [];

  const playtimes: Playtime[] = [];
  for (const date of listDates({ startDate, endDate })) {
    playtimes.push(
      ...listPlaytimesOn(data, date, timeZone)
        .filter(({ playtimeAt }) => playtimeAt > startAt && playtimeAt <= endAt)
        .filter(playtime => !isSkippedBy(playtime, playStarts)),
    );
    if (shouldStop(playtimes)) {
      break;
    }
  }
  return playtimes;
}
