import { createSelector } from '@reduxjs/toolkit';
import { findMemory, listDaysInRange } from '../../domain/diary';
import { countSessions, listMonths } from '../../domain/sessionQueries';
import type { LocalMonth } from '../../types/time';
import { getMonthRange } from '../../utils/localDates';
import type { StoreState } from '../store';
import { selectCatFilterArgument } from './cats';
import { selectToday } from './deviceTime';
import { selectSessionsByMonth } from './sessions';

export const selectSessionCount = createSelector(
  [selectSessionsByMonth, selectCatFilterArgument],
  countSessions,
);

export const selectMemory = createSelector(
  [selectSessionsByMonth, selectToday, selectCatFilterArgument],
  findMemory,
);

/** The oldest session in the diary. */
export const selectFirstSession = (state: StoreState) =>
  listMonths(selectSessionsByMonth(state)).at(-1)?.sessions.at(-1);

export const selectCalendarDays = createSelector(
  [
    selectSessionsByMonth,
    selectCatFilterArgument,
    (_state: StoreState, _catId: string | null, month: LocalMonth) => month,
  ],
  (sessionsByMonth, catId, month) => listDaysInRange(sessionsByMonth, getMonthRange(month), catId),
);
