import { createReducer } from '@reduxjs/toolkit';
import { EMPTY_DATA } from '../../constants/defaults';
import type { PlayTimer } from '../../types/playTimer';
import { catDeleted, catSaved, sessionsLogged, timerChanged } from '../actions';

function removeCatFromTimer(timer: PlayTimer | null, catId: string): PlayTimer | null {
  const catIds = timer?.catIds.filter(id => id !== catId) ?? [];
  return timer && catIds.length > 0 ? { ...timer, catIds } : null;
}

export const timerReducer = createReducer(EMPTY_DATA.timer, builder =>
  builder
    .addCase(timerChanged, (_, { payload }) => payload)
    .addCase(sessionsLogged, (timer, { payload }) => (payload.endsTimer ? null : timer))
    .addCase(catSaved, (timer, { payload: cat }) =>
      cat.archived ? removeCatFromTimer(timer, cat.id) : timer,
    )
    .addCase(catDeleted, (timer, { payload }) => removeCatFromTimer(timer, payload.catId)),
);
