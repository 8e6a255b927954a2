import { createSelector } from '@reduxjs/toolkit';
import { listCatSessions } from '../../domain/sessionQueries';
import { calculateStickerProgress, listUnusedToys } from '../../domain/stickers';
import type { StickerKey } from '../../types/sticker';
import type { StoreState } from '../store';
import { selectCatIdArgument } from './cats';
import { selectSessionsByMonth } from './sessions';

export const selectAwards = (state: StoreState) => state.data.awards;

export const selectUnseenAwards = createSelector([selectAwards], awards =>
  awards.filter(award => !award.seen),
);

export const selectStickerProgress = createSelector(
  [
    selectSessionsByMonth,
    selectCatIdArgument,
    (_state: StoreState, _catId: string, stickerKey: StickerKey) => stickerKey,
  ],
  calculateStickerProgress,
);

export const selectUnusedToys = createSelector(
  [selectSessionsByMonth, selectCatIdArgument],
  (sessionsByMonth, catId) => listUnusedToys(listCatSessions(sessionsByMonth, catId)),
);
