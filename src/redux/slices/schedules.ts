import { createReducer } from '@reduxjs/toolkit';
import { EMPTY_DATA } from '../../constants/defaults';
import { omitCatRecords } from '../../domain/cats';
import { catDeleted, scheduleSaved } from '../actions';

export const slotsReducer = createReducer(EMPTY_DATA.slots, builder =>
  builder
    .addCase(scheduleSaved, (slots, { payload }) => [
      ...omitCatRecords(slots, payload.prefs.catId),
      ...payload.slots,
    ])
    .addCase(catDeleted, (slots, { payload }) => omitCatRecords(slots, payload.catId)),
);

export const prefsReducer = createReducer(EMPTY_DATA.prefs, builder =>
  builder
    .addCase(scheduleSaved, (prefs, { payload }) => [
      ...omitCatRecords(prefs, payload.prefs.catId),
      payload.prefs,
    ])
    .addCase(catDeleted, (prefs, { payload }) => omitCatRecords(prefs, payload.catId)),
);
