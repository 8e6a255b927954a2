import { createSelector } from '@reduxjs/toolkit';
import { findNextReminder } from '../../domain/reminders/nextReminder';
import { getResumeDate } from '../../domain/reminders/playtimes';
import { listUnansweredPlaytimes } from '../../domain/reminders/unansweredPlaytimes';
import type { StoreState } from '../store';
import { selectActiveCats } from './cats';
import { selectDeviceTime, selectToday } from './deviceTime';
import { selectSettings } from './settings';

const selectData = (state: StoreState) => state.data;
const selectCatFilter = (_: StoreState, catId: string | null) => catId;

export const selectSlots = (state: StoreState) => state.data.slots;
export const selectPrefs = (state: StoreState) => state.data.prefs;
export const selectHasSchedulingFailed = (state: StoreState) => state.runtime.hasSchedulingFailed;
export const selectResumeDate = (state: StoreState) =>
  getResumeDate(selectSettings(state), selectToday(state));

export const selectNextReminder = createSelector(
  [selectData, selectDeviceTime, selectCatFilter],
  findNextReminder,
);

export const selectUnansweredPlaytimes = createSelector(
  [selectData, selectDeviceTime, selectCatFilter],
  listUnansweredPlaytimes,
);

/** The cat to preselect when none is chosen: the next one due, or else the first. */
export function selectDefaultCatId(state: StoreState): string | undefined {
  return selectNextReminder(state, null)?.catIds[0] ?? selectActiveCats(state)[0]?.id;
}
