import type { NotificationAction } from '../../types/services/notifications';

interface ActionButton {
  id: NotificationAction['actionId'];
  title: string;
  opensApp: boolean;
}

/** The id that Notifee gives to a press on a notification's body. */
export const BODY_PRESS_ID = 'default';

const LOG_BUTTON: ActionButton = { id: 'log', title: 'Log it', opensApp: true };

export const NUDGE_BUTTONS = [LOG_BUTTON];

export function listReminderButtons(quickLogTitle: string): ActionButton[] {
  return [
    LOG_BUTTON,
    { id: 'snooze', title: 'Snooze', opensApp: false },
    { id: 'quickLog', title: quickLogTitle, opensApp: false },
  ];
}
