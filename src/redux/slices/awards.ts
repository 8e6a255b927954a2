import { createReducer, isAnyOf } from '@reduxjs/toolkit';
import { EMPTY_DATA } from '../../constants/defaults';
import { omitCatRecords } from '../../domain/cats';
import { awardsSeen, catDeleted, sessionEdited, sessionRestored, sessionsLogged } from '../actions';

export const awardsReducer = createReducer(EMPTY_DATA.awards, builder =>
  builder
    .addCase(awardsSeen, (awards, { payload }) =>
      awards.map(award => (payload.awardIds.includes(award.id) ? { ...award, seen: true } : award)),
    )
    .addCase(catDeleted, (awards, { payload }) => omitCatRecords(awards, payload.catId))
    .addMatcher(isAnyOf(sessionsLogged, sessionEdited, sessionRestored), (awards, { payload }) => {
      awards.push(...payload.awards);
    }),
);
