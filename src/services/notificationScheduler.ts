import notifee, {
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { compact } from 'es-toolkit/array';
import { Platform } from 'react-native';
import type {
  NotificationContent,
  NotificationScheduler,
  PermissionStatus,
  ReminderNotification,
} from '../types/services/notifications';
import { createChannels } from './notifee/androidChannels';
import { subscribeToEvents } from './notifee/events';
import { createCategoryRegistry, getCategoryId } from './notifee/iosCategories';
import { buildPayload, buildReminderPayload, parseReminder } from './notifee/payloads';
import { buildTrigger, canScheduleExactAlarms } from './notifee/triggers';

/** Calls made while `task` is running share its result. The next call after that runs it again. */
function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let pendingResult: Promise<Result> | undefined;
  return () => {
    pendingResult ??= task().finally(() => {
      pendingResult = undefined;
    });
    return pendingResult;
  };
}

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

function parseReminders(entries: { notification: Notification }[]): ReminderNotification[] {
  return compact(entries.map(({ notification }) => parseReminder(notification)));
}

async function listDisplayed(): Promise<ReminderNotification[]> {
  return parseReminders(await notifee.getDisplayedNotifications());
}

/** A reminder can fire between the planning of a rebuild and its `schedule` call. */
async function isAlreadyDisplayed({ id, fireAt }: ReminderNotification): Promise<boolean> {
  if (Date.parse(fireAt) > Date.now()) {
    return false;
  }
  const displayedReminders = await listDisplayed();
  return displayedReminders.some(displayed => displayed.id === id && displayed.fireAt === fireAt);
}

async function displayNotification(content: NotificationContent): Promise<void> {
  if (Platform.OS === 'android') {
    await createChannels();
    // Android treats a reused id as an update. Removal makes this a new alert on its own channel.
    await notifee.cancelDisplayedNotification(content.id);
  }
  await notifee.displayNotification(buildPayload(content));
}

export function createNotificationScheduler(): NotificationScheduler {
  // A rebuild makes up to 64 concurrent `schedule` calls, which share these native round trips.
  const { registerCategory } = createCategoryRegistry();
  const ensureChannels = coalesceCalls(createChannels);
  const readExactAlarmPermission = coalesceCalls(canScheduleExactAlarms);

  async function schedule(reminder: ReminderNotification): Promise<void> {
    const [isExact] = await Promise.all([
      readExactAlarmPermission(),
      ensureChannels(),
      registerCategory(getCategoryId(reminder)),
    ]);
    if (await isAlreadyDisplayed(reminder)) {
      return;
    }
    await notifee.createTriggerNotification(
      buildReminderPayload(reminder),
      buildTrigger(reminder.fireAt, isExact),
    );
  }

  return {
    schedule,
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listPending: async () => parseReminders(await notifee.getTriggerNotifications()),
    listDisplayed,
    displayNotification,
    dismissNotification: id => notifee.cancelDisplayedNotification(id),
    getPermission: async () => toPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
    ...subscribeToEvents(),
  };
}
