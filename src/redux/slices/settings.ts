import { createReducer } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../constants/defaults';
import { planRebuilt, settingsChanged } from '../actions';

export const settingsReducer = createReducer(DEFAULT_SETTINGS, builder =>
  builder
    .addCase(settingsChanged, (settings, { payload }) => ({ ...settings, ...payload }))
    .addCase(planRebuilt, (settings, { payload }) => {
      settings.notificationsGranted = payload.notificationsGranted;
      // After a granted permission is revoked, the system shows no prompt.
      settings.notificationsRequested ||= payload.notificationsGranted;
    }),
);
