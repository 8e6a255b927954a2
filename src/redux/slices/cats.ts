import { createReducer } from '@reduxjs/toolkit';
import { EMPTY_DATA } from '../../constants/defaults';
import { catDeleted, catSaved } from '../actions';

export const catsReducer = createReducer(EMPTY_DATA.cats, builder =>
  builder
    .addCase(catSaved, (cats, { payload: savedCat }) =>
      cats.some(cat => cat.id === savedCat.id)
        ? cats.map(cat => (cat.id === savedCat.id ? savedCat : cat))
        : [...cats, savedCat],
    )
    .addCase(catDeleted, (cats, { payload }) => cats.filter(cat => cat.id !== payload.catId)),
);
