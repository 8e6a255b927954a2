import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import type { NotificationAction, NotificationScheduler } from '../../types/services/notifications';
import { BODY_PRESS_ID } from './actions';
import { parseReminder } from './payloads';

const ACTION_IDS_BY_PRESS_ID: Record<string, NotificationAction['actionId']> = {
  [BODY_PRESS_ID]: 'log',
  log: 'log',
  snooze: 'snooze',
  quickLog: 'quickLog',
};

/** Android omits `pressAction` when it repeats an old press from a restored activity's intent. */
function parseAction({ notification, pressAction }: EventDetail): NotificationAction | null {
  const reminder = parseReminder(notification);
  const actionId = pressAction && ACTION_IDS_BY_PRESS_ID[pressAction.id];
  return reminder && actionId ? { actionId, notification: reminder } : null;
}

/** Call once per process, because Notifee keeps only the last background handler. */
export function subscribeToEvents(): Pick<NotificationScheduler, 'onAction' | 'onDelivery'> {
  const resultsByPress = new Map<string, Promise<void> | undefined>();
  let actionHandler: ((action: NotificationAction) => Promise<void>) | undefined;
  let deliveryHandler: (() => Promise<void>) | undefined;

  /** The press that starts the app arrives as an event, as the initial notification, or as both. */
  async function dispatchActionOnce(action: NotificationAction): Promise<void> {
    // Successive snoozes of one slot can share an id and differ only in `fireAt`.
    const pressKey = [action.notification.id, action.notification.fireAt, action.actionId].join();
    if (!resultsByPress.has(pressKey)) {
      resultsByPress.set(pressKey, actionHandler?.(action));
    }
    await resultsByPress.get(pressKey);
  }

  async function dispatchEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      const action = parseAction(detail);
      if (action) {
        await dispatchActionOnce(action);
      }
    } else if (type === EventType.DELIVERED && parseReminder(detail.notification)) {
      await deliveryHandler?.();
    }
  }

  async function dispatchInitialPress(): Promise<void> {
    const initialPress = await notifee.getInitialNotification();
    const action = initialPress && parseAction(initialPress);
    // Android 12+ also returns background actions here. Those always arrive as events.
    if (action?.actionId === 'log') {
      await dispatchActionOnce(action);
    }
  }

  notifee.onForegroundEvent(dispatchEvent);
  notifee.onBackgroundEvent(dispatchEvent);

  return {
    onAction(handler) {
      actionHandler = handler;
      dispatchInitialPress();
    },
    onDelivery(handler) {
      deliveryHandler = handler;
    },
  };
}
