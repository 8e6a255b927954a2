import { createSelector } from '@reduxjs/toolkit';
import { buildJournal } from '../../domain/journal/journal';
import { resolveRange, type RangeSelection } from '../../domain/journal/journalRange';
import type { StoreState } from '../store';
import { selectCatFilterArgument, selectCats } from './cats';
import { selectToday } from './deviceTime';
import { selectSessionsByMonth } from './sessions';

const selectJournalRange = createSelector(
  [
    selectSessionsByMonth,
    selectToday,
    selectCatFilterArgument,
    (_state: StoreState, _catId: string | null, selection: RangeSelection) => selection,
  ],
  resolveRange,
);

export const selectJournal = createSelector(
  [selectCats, selectSessionsByMonth, selectCatFilterArgument, selectJournalRange],
  buildJournal,
);
