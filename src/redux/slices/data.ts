import { combineReducers, type Action } from '@reduxjs/toolkit';
import type { AppData } from '../../types/appData';
import { dataLoaded } from '../actions';
import { awardsReducer } from './awards';
import { catsReducer } from './cats';
import { planReducer, snoozesReducer } from './notifications';
import { prefsReducer, slotsReducer } from './schedules';
import { sessionsReducer } from './sessions';
import { settingsReducer } from './settings';
import { timerReducer } from './timer';

const collectionsReducer = combineReducers({
  cats: catsReducer,
  slots: slotsReducer,
  prefs: prefsReducer,
  snoozes: snoozesReducer,
  plan: planReducer,
  awards: awardsReducer,
  settings: settingsReducer,
  timer: timerReducer,
  sessionsByMonth: sessionsReducer,
});

/** Reduces the part of the state that mirrors storage. */
export function dataReducer(data: AppData | undefined, action: Action): AppData {
  return dataLoaded.match(action) ? action.payload.data : collectionsReducer(data, action);
}
