import { addListener, isAnyOf, type Action } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit/function';
import { listTimerStarts } from '../domain/reminders/playtimes';
import type { CoreServices } from '../types/services';
import * as actions from './actions';
import { waitForCommands } from './commands';
import { readCurrentMinute, readDeviceTime } from './readDeviceTime';
import { createStore, type Store, type Thunk } from './store';
import { deleteOrphanedFiles, loadData } from './thunks/appData';
import { handleNotificationAction } from './thunks/notificationActions';
import { dismissAnsweredReminders, syncNotifications } from './thunks/notificationSync';
import { finalizeExpiredDeletion } from './thunks/sessionDeletion';

const SETTINGS_UNRELATED_TO_REMINDERS = ['appearance', 'accent', 'lastBackupAt'];

function requiresSync(action: Action): boolean {
  if (actions.settingsChanged.match(action)) {
    return Object.keys(action.payload).some(key => !SETTINGS_UNRELATED_TO_REMINDERS.includes(key));
  }
  return isAnyOf(
    actions.dataLoaded,
    actions.catSaved,
    actions.catDeleted,
    actions.scheduleSaved,
    actions.sessionsLogged,
    actions.sessionEdited,
    actions.sessionDeleted,
    actions.sessionRestored,
    actions.timerChanged,
    actions.reminderSnoozed,
    actions.reminderPressed,
  )(action);
}

/** Follow-up work is queued as its own command, so a form never waits for the scheduler. */
function subscribeToActions({ dispatch }: Store) {
  dispatch(addListener({ predicate: requiresSync, effect: () => dispatch(syncNotifications()) }));
  dispatch(
    addListener({
      actionCreator: actions.sessionsLogged,
      effect: ({ payload }) => dispatch(dismissAnsweredReminders(payload.sessions)),
    }),
  );
  dispatch(
    addListener({
      actionCreator: actions.timerChanged,
      effect: ({ payload }) => dispatch(dismissAnsweredReminders(listTimerStarts(payload))),
    }),
  );
}

function subscribeToDevice({ dispatch, getState }: Store, services: CoreServices) {
  services.device.onResume(() => {
    dispatch(actions.deviceTimeChanged(readDeviceTime(services)));
    dispatch(syncNotifications());
  });

  services.clock.onTick(() => {
    const { deviceTime: previousTime, runtime } = getState();
    if (runtime.undoableDeletion !== null) {
      dispatch(finalizeExpiredDeletion());
    }
    if (readCurrentMinute(services.clock) !== previousTime.now) {
      const deviceTime = readDeviceTime(services);
      dispatch(actions.deviceTimeChanged(deviceTime));
      if (deviceTime.timeZone !== previousTime.timeZone) {
        dispatch(syncNotifications());
      }
    }
  });
}

function subscribeToNotifications({ dispatch }: Store, { notifications }: CoreServices) {
  async function runHandler(thunk: Thunk) {
    // A process with no UI has no Retry button, so each event retries a failed load.
    dispatch(loadData());
    await dispatch(thunk);
    // The system may stop the process as soon as the handler resolves.
    await dispatch(waitForCommands());
  }

  notifications.onAction(action => runHandler(handleNotificationAction(action)));
  notifications.onDelivery(() => runHandler(syncNotifications()));
}

/** Creates the store, connects it to the services and starts loading. Needs no UI. */
export function startStore(services: CoreServices): Store {
  const store = createStore(services);
  subscribeToActions(store);
  // The load is the first command, so every later command sees the stored data.
  store.dispatch(loadData());
  subscribeToDevice(store, services);
  subscribeToNotifications(store, services);
  // A failed cleanup is repeated at the next start.
  store.dispatch(deleteOrphanedFiles()).catch(noop);
  return store;
}
