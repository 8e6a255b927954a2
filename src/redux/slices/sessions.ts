import type { Action } from '@reduxjs/toolkit';
import {
  addSessions,
  removeCatSessions,
  removeSession,
  replaceSession,
} from '../../domain/sessionsByMonth';
import type { SessionsByMonth } from '../../types/session';
import {
  catDeleted,
  sessionDeleted,
  sessionEdited,
  sessionRestored,
  sessionsLogged,
} from '../actions';

/** A plain reducer, because `createReducer` would proxy and deep-freeze every session. */
export function sessionsReducer(
  sessionsByMonth: SessionsByMonth = {},
  action: Action,
): SessionsByMonth {
  if (sessionsLogged.match(action)) {
    return addSessions(sessionsByMonth, action.payload.sessions);
  }
  if (sessionEdited.match(action)) {
    const { previousSession, session } = action.payload;
    return replaceSession(sessionsByMonth, previousSession, session);
  }
  if (sessionDeleted.match(action)) {
    return removeSession(sessionsByMonth, action.payload.session);
  }
  if (sessionRestored.match(action)) {
    return addSessions(sessionsByMonth, [action.payload.session]);
  }
  if (catDeleted.match(action)) {
    return removeCatSessions(sessionsByMonth, action.payload.catId);
  }
  return sessionsByMonth;
}
