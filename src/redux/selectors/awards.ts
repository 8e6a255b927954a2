import { createSelector } from '@reduxjs/toolkit';
import type { StoreState } from '../store';

export const selectAwards = (state: StoreState) => state.data.awards;

export const selectUnseenAwards = createSelector([selectAwards], awards =>
  awards.filter(award => !award.seen),
);
