import type { PermissionStatus } from '../../types/services/notifications';
import type { Thunk } from '../store';
import { changeSettings } from './settings';

/** Shows the system prompt. It is not a command, because the prompt can stay open indefinitely. */
export function promptForNotifications(): Thunk<PermissionStatus> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.notifications.requestPermission();
    await dispatch(
      changeSettings({ notificationsRequested: true, notificationsGranted: status === 'granted' }),
    );
    return status;
  };
}

/** Shows the system prompt the first time. After that, only system settings can grant permission. */
export function enableNotifications(): Thunk {
  return async (dispatch, getState, { services }) => {
    if (getState().data.settings.notificationsRequested) {
      await services.systemSettings.openNotificationSettings();
    } else {
      await dispatch(promptForNotifications());
    }
  };
}
