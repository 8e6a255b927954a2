import { createReducer, isAnyOf } from '@reduxjs/toolkit';
import type { Session, SessionPrefill } from '../../types/session';
import type { Timestamp } from '../../types/time';
import {
  dataLoaded,
  loadFailed,
  reminderPressed,
  reminderPressHandled,
  schedulingFinished,
  sessionDeleted,
  sessionRestored,
  undoExpired,
} from '../actions';

/** State that lasts only as long as the process. */
interface RuntimeState {
  loadStatus: 'loading' | 'ready' | 'unreadable' | 'unsupportedVersion';
  unreadableKeys: string[];
  hasSchedulingFailed: boolean;
  /** The last deleted session, while its deletion can be undone. Its photo file still exists. */
  undoableDeletion: { session: Session; undoExpiresAt: Timestamp } | null;
  /** A press that navigation has not handled yet. It can arrive before any screen is mounted. */
  reminderPress: { prefill: SessionPrefill | null } | null;
}

const initialState: RuntimeState = {
  loadStatus: 'loading',
  unreadableKeys: [],
  hasSchedulingFailed: false,
  undoableDeletion: null,
  reminderPress: null,
};

export const runtimeReducer = createReducer(initialState, builder =>
  builder
    .addCase(dataLoaded, (state, { payload }) => {
      state.loadStatus = 'ready';
      state.unreadableKeys = payload.unreadableKeys;
      state.undoableDeletion = null;
    })
    .addCase(loadFailed, (state, { payload }) => {
      state.loadStatus = payload;
    })
    .addCase(schedulingFinished, (state, { payload }) => {
      state.hasSchedulingFailed = payload.hasFailed;
    })
    .addCase(reminderPressed, (state, { payload }) => {
      state.reminderPress = payload;
    })
    .addCase(reminderPressHandled, state => {
      state.reminderPress = null;
    })
    .addCase(sessionDeleted, (state, { payload }) => {
      state.undoableDeletion = payload;
    })
    .addMatcher(isAnyOf(sessionRestored, undoExpired), state => {
      state.undoableDeletion = null;
    }),
);
