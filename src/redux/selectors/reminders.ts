import { createSelector } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit/array';
import { MINUTE_MS } from '../../constants/durations';
import { findNextReminder } from '../../domain/reminders/nextReminder';
import { getResumeDate } from '../../domain/reminders/playtimes';
import { getCatSchedule, listEnabledSlots } from '../../domain/reminders/slots';
import { findUnansweredPlaytime } from '../../domain/reminders/unansweredPlaytime';
import { formatTimeOfDay } from '../../utils/dateFormats';
import { toLocalDate } from '../../utils/timeZones';
import type { StoreState } from '../store';
import { selectActiveCats, selectCatFilterArgument, selectCatIdArgument } from './cats';
import { selectDeviceTime, selectIs24Hour, selectTimeZone, selectToday } from './deviceTime';
import { selectSettings } from './settings';

const DUE_PERIOD_MS = 30 * MINUTE_MS;

const selectData = (state: StoreState) => state.data;
const selectPlan = (state: StoreState) => state.data.plan;

export const selectSlots = (state: StoreState) => state.data.slots;
export const selectHasSchedulingFailed = (state: StoreState) => state.runtime.hasSchedulingFailed;
export const selectResumeDate = (state: StoreState) =>
  getResumeDate(selectSettings(state), selectToday(state));

export const selectCatSchedule = createSelector([selectData, selectCatIdArgument], getCatSchedule);

/** "7:30 AM · 6:00 PM" */
export const selectScheduleSummary = createSelector(
  [selectSlots, selectIs24Hour, selectCatIdArgument],
  (slots, is24Hour, catId) => {
    const times = uniq(listEnabledSlots(slots, catId).map(slot => slot.time)).sort();
    return times.length === 0
      ? 'No playtimes yet'
      : times.map(time => formatTimeOfDay(time, is24Hour)).join(' · ');
  },
);

/** The day of the last planned notification, or null when none is planned. */
export const selectPlanEndDate = createSelector([selectPlan, selectTimeZone], (plan, timeZone) => {
  const lastEntry = plan.at(-1);
  return lastEntry ? toLocalDate(lastEntry.fireAt, timeZone) : null;
});

export const selectNextReminder = createSelector(
  [selectData, selectDeviceTime, selectCatFilterArgument],
  findNextReminder,
);

export const selectUnansweredPlaytime = createSelector(
  [selectData, selectDeviceTime, selectCatFilterArgument],
  findUnansweredPlaytime,
);

/** Whether the unanswered playtime is so recent that the owner is probably about to play. */
export function selectIsPlaytimeDue(state: StoreState, catId: string | null): boolean {
  const playtime = selectUnansweredPlaytime(state, catId);
  return (
    playtime !== null &&
    selectDeviceTime(state).now - Date.parse(playtime.playtimeAt) <= DUE_PERIOD_MS
  );
}

/** The one cat to preselect when none is chosen: the one due now or next, or else the first. */
export function selectDefaultCatId(state: StoreState): string | undefined {
  if (selectIsPlaytimeDue(state, null)) {
    return selectUnansweredPlaytime(state, null)?.catId;
  }
  return selectNextReminder(state, null)?.catIds[0] ?? selectActiveCats(state)[0]?.id;
}
