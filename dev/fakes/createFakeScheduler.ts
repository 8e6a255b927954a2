import { partition, sortBy } from 'es-toolkit';
import type { Clock } from '../../src/types/services/device';
import type {
  NotificationAction,
  NotificationContent,
  NotificationScheduler,
  PermissionStatus,
  ReminderNotification,
} from '../../src/types/services/notifications';
import { createEmitter } from './createEmitter';

/** iOS keeps the nearest 64 pending notifications and silently drops the others. */
const MAX_PENDING_COUNT = 64;

export type ActionId = NotificationAction['actionId'];
export type DeliveredNotification = ReminderNotification | NotificationContent;

/** What the operating system stores. It outlives the app's process. */
export interface SchedulerState {
  /** Null until the permission has been requested or set. */
  permission: PermissionStatus | null;
  /** Sorted by `fireAt`. */
  pending: ReminderNotification[];
  displayed: DeliveredNotification[];
  delivered: DeliveredNotification[];
}

export const INITIAL_SCHEDULER_STATE: SchedulerState = {
  permission: null,
  pending: [],
  displayed: [],
  delivered: [],
};

export interface FakeScheduler extends NotificationScheduler {
  setPermission(status: PermissionStatus): void;
  /** Sets the result of the first request. A later request returns the current permission. */
  setPromptResult(status: PermissionStatus): void;
  setSchedulingFailure(isFailing: boolean): void;
  /** Drops every pending notification, as Android does when the app is force-stopped. */
  losePending(): void;
  /** Displays the due notifications in fire order. Without permission they expire unseen. */
  deliverDue(): Promise<void>;
  /** Returns every notification that has been displayed, oldest first. */
  listDelivered(): DeliveredNotification[];
  /** A press with no registered handler is passed to the next handler, as on a cold start. */
  pressAction(id: string, actionId: ActionId): Promise<void>;
  clearHandlers(): void;
  getState(): SchedulerState;
  updateState(changes: Partial<SchedulerState>): void;
  onChange(listener: () => void): () => void;
}

export function isReminder(
  notification: DeliveredNotification,
): notification is ReminderNotification {
  return 'type' in notification;
}

export function listActionIds({ type }: ReminderNotification): ActionId[] {
  return type === 'early' ? ['log'] : ['log', 'snooze', 'quickLog'];
}

function removeById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter(item => item.id !== id);
}

export function createFakeScheduler(clock: Pick<Clock, 'getTime'>): FakeScheduler {
  const changeEmitter = createEmitter();
  const unhandledActions: NotificationAction[] = [];
  let state = INITIAL_SCHEDULER_STATE;
  let promptResult: PermissionStatus = 'granted';
  let isSchedulingFailing = false;
  let actionHandler: ((action: NotificationAction) => Promise<void>) | null = null;
  let deliveryHandler: (() => Promise<void>) | null = null;

  function updateState(changes: Partial<SchedulerState>) {
    state = { ...state, ...changes };
    changeEmitter.notifyListeners();
  }

  function addDisplayed(notification: DeliveredNotification) {
    updateState({
      displayed: [...removeById(state.displayed, notification.id), notification],
      delivered: [...state.delivered, notification],
    });
  }

  return {
    async schedule(notification) {
      if (isSchedulingFailing) {
        throw new Error(`Simulated scheduling failure for notification ${notification.id}`);
      }
      const pending = [...removeById(state.pending, notification.id), notification];
      updateState({ pending: sortBy(pending, ['fireAt']).slice(0, MAX_PENDING_COUNT) });
    },
    cancel: async id => updateState({ pending: removeById(state.pending, id) }),
    cancelAll: async () => updateState({ pending: [], displayed: [] }),
    listPending: async () => [...state.pending],
    listDisplayed: async () => state.displayed.filter(isReminder),
    async displayNotification(content) {
      if (state.permission === 'granted') {
        addDisplayed(content);
      }
    },
    dismissNotification: async id => updateState({ displayed: removeById(state.displayed, id) }),
    getPermission: async () => state.permission ?? 'denied',
    async requestPermission() {
      const permission = state.permission ?? promptResult;
      updateState({ permission });
      return permission;
    },
    onAction(handler) {
      actionHandler = handler;
      // A phone reports the press that launched the app asynchronously.
      unhandledActions.splice(0).forEach(action => Promise.resolve(action).then(handler));
    },
    onDelivery(handler) {
      deliveryHandler = handler;
    },

    setPermission: permission => updateState({ permission }),
    setPromptResult(status) {
      promptResult = status;
    },
    setSchedulingFailure(isFailing) {
      isSchedulingFailing = isFailing;
    },
    losePending: () => updateState({ pending: [] }),
    async deliverDue() {
      const now = clock.getTime();
      const [due, pending] = partition(state.pending, ({ fireAt }) => Date.parse(fireAt) <= now);
      if (due.length === 0) {
        return;
      }
      updateState({ pending });
      if (state.permission === 'granted') {
        due.forEach(addDisplayed);
        await Promise.all(due.map(() => deliveryHandler?.()));
      }
    },
    listDelivered: () => [...state.delivered],
    async pressAction(id, actionId) {
      const notification = state.delivered.filter(delivered => delivered.id === id).at(-1);
      if (notification === undefined) {
        throw new Error(`Notification ${id} has not been delivered`);
      }
      if (!isReminder(notification) || !listActionIds(notification).includes(actionId)) {
        throw new Error(`Notification ${id} does not offer actionId ${actionId}`);
      }
      updateState({ displayed: removeById(state.displayed, id) });
      if (actionHandler === null) {
        unhandledActions.push({ actionId, notification });
      } else {
        await actionHandler({ actionId, notification });
      }
    },
    clearHandlers() {
      actionHandler = null;
      deliveryHandler = null;
    },
    getState: () => state,
    updateState,
    onChange: changeEmitter.addListener,
  };
}
