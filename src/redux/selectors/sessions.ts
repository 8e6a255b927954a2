import { createSelector } from '@reduxjs/toolkit';
import { findSession } from '../../domain/sessionQueries';
import type { Session } from '../../types/session';
import type { StoreState } from '../store';

export const selectSessionsByMonth = (state: StoreState) => state.data.sessionsByMonth;

export const selectTimer = (state: StoreState) => state.data.timer;

export const selectSession = createSelector(
  [selectSessionsByMonth, (_: StoreState, sessionId: string) => sessionId],
  (sessionsByMonth, sessionId) => findSession(sessionsByMonth, session => session.id === sessionId),
);

export function requireSession(state: StoreState, sessionId: string): Session {
  const session = selectSession(state, sessionId);
  if (session === undefined) {
    throw new Error(`No session has id ${sessionId}`);
  }
  return session;
}

export const selectIsCatInTimer = (state: StoreState, catId: string) =>
  selectTimer(state)?.catIds.includes(catId) ?? false;
