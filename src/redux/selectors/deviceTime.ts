import { createSelector } from '@reduxjs/toolkit';
import { toTimeOfDay } from '../../utils/timeZones';
import type { StoreState } from '../store';

/** Changes every minute. Prefer a narrower selector in a component. */
export const selectDeviceTime = (state: StoreState) => state.deviceTime;

export const selectToday = (state: StoreState) => state.deviceTime.today;
export const selectTimeZone = (state: StoreState) => state.deviceTime.timeZone;
export const selectIs24Hour = (state: StoreState) => state.deviceTime.is24Hour;

export const selectTimeOfDay = createSelector([selectDeviceTime], ({ now, timeZone }) =>
  toTimeOfDay(now, timeZone),
);
