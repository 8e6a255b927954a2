import { createSelector } from '@reduxjs/toolkit';
import { listActiveCats } from '../../domain/cats';
import type { Cat } from '../../types/cat';
import type { StoreState } from '../store';

// Input selectors that pass a caller's argument to `createSelector`. A null filter means every cat.
export const selectCatIdArgument = (_: StoreState, catId: string) => catId;
export const selectCatFilterArgument = (_: StoreState, catId: string | null) => catId;

export const selectCats = (state: StoreState) => state.data.cats;

export const selectActiveCats = createSelector([selectCats], listActiveCats);

export function selectCat(state: StoreState, catId: string | null | undefined): Cat | undefined {
  return selectCats(state).find(cat => cat.id === catId);
}

export function requireCat(state: StoreState, catId: string): Cat {
  const cat = selectCat(state, catId);
  if (cat === undefined) {
    throw new Error(`No cat has id ${catId}`);
  }
  return cat;
}
