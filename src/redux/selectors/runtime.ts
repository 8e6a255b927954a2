import { createSelector } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit/array';
import { parseMonthKey } from '../../storage/keys';
import type { StoreState } from '../store';

export const selectLoadStatus = (state: StoreState) => state.runtime.loadStatus;

export const selectReminderPress = (state: StoreState) => state.runtime.reminderPress;

export const selectUnreadableMonths = createSelector(
  [(state: StoreState) => state.runtime.unreadableKeys],
  keys => uniq(keys.map(parseMonthKey)).sort(),
);
