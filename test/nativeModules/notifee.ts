import type {
  AndroidChannel,
  Event,
  IOSNotificationCategory,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { installNativeModule } from './installNativeModule';

// The values that cross the native boundary. Importing Notifee's enums would load the library
// before this fake is installed.
export const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2, delivered: 3, created: 7 };
export const ALARM_TYPES = { inexactWhileIdle: 1, exactWhileIdle: 3 };
export const AUTHORIZATION_STATUSES = {
  notDetermined: -1,
  denied: 0,
  authorized: 1,
  provisional: 2,
};
const CANCEL_SCOPES = { displayed: 1, pending: 2 };
const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

type Payload = Notification & { id: string };

function createState() {
  return {
    pending: new Map<string, { notification: Payload; trigger: TimestampTrigger }>(),
    displayed: new Map<string, { notification: Payload }>(),
    channels: new Map<string, AndroidChannel>(),
    blockedChannelIds: new Set<string>(),
    categories: [] as IOSNotificationCategory[],
    authorizationStatus: AUTHORIZATION_STATUSES.authorized,
    exactAlarmsAllowed: true,
  };
}

/** What the operating system holds. It outlives a launch of the app. */
export const notifeeState = createState();

async function getNotificationSettings() {
  const { authorizationStatus, exactAlarmsAllowed } = notifeeState;
  return Platform.OS === 'android'
    ? { authorizationStatus, android: { alarm: Number(exactAlarmsAllowed) } }
    : { authorizationStatus, ios: { authorizationStatus } };
}

const sharedMethods = {
  createTriggerNotification: async (notification: Payload, trigger: TimestampTrigger) =>
    notifeeState.pending.set(notification.id, { notification, trigger }),
  displayNotification: async (notification: Payload) =>
    notifeeState.displayed.set(notification.id, { notification }),
  getTriggerNotifications: async () => [...notifeeState.pending.values()],
  getDisplayedNotifications: async () => [...notifeeState.displayed.values()],
  async cancelAllNotifications() {
    notifeeState.pending.clear();
    notifeeState.displayed.clear();
  },
  getInitialNotification: async () => null,
  getNotificationSettings,
  requestPermission: getNotificationSettings,
};

const iosMethods = {
  cancelTriggerNotification: async (id: string) => notifeeState.pending.delete(id),
  cancelDisplayedNotification: async (id: string) => notifeeState.displayed.delete(id),
  async setNotificationCategories(categories: IOSNotificationCategory[]) {
    notifeeState.categories = categories;
  },
  getNotificationCategories: async () =>
    notifeeState.categories.map(category => ({
      ...category,
      actions: category.actions?.map(action => ({ ...action, input: false })),
    })),
};

const androidMethods = {
  async cancelAllNotificationsWithIds(ids: string[], scope: number) {
    if (scope !== CANCEL_SCOPES.displayed) {
      ids.forEach(id => notifeeState.pending.delete(id));
    }
    if (scope !== CANCEL_SCOPES.pending) {
      ids.forEach(id => notifeeState.displayed.delete(id));
    }
  },
  createChannels: async (channels: AndroidChannel[]) =>
    channels.forEach(channel => notifeeState.channels.set(channel.id, channel)),
  isChannelBlocked: async (id: string) => notifeeState.blockedChannelIds.has(id),
  isBatteryOptimizationEnabled: async () => false,
  openNotificationSettings: async () => {},
  openAlarmPermissionSettings: async () => {},
  openBatteryOptimizationSettings: async () => {},
};

export const notifeeModule = installNativeModule(
  'NotifeeApiModule',
  { ...sharedMethods, ...iosMethods, ...androidMethods },
  { ANDROID_API_LEVEL: 36 },
);

const headlessTaskProviders = new Map<string, () => (event: Event) => Promise<void>>();
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provider) => {
  headlessTaskProviders.set(name, provider);
});

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Moves a pending notification to the displayed ones and returns its payload. */
export function fireTrigger(id: string) {
  const entry = notifeeState.pending.get(id);
  if (!entry) {
    throw new Error(`No pending notification has id ${id}`);
  }
  notifeeState.pending.delete(id);
  notifeeState.displayed.set(id, entry);
  return entry.notification;
}

export async function emitForegroundEvent(event: Event) {
  DeviceEventEmitter.emit(EVENT_NAME, event);
  await flushPromises();
}

/** On Android, resolves when the headless task ends and the system may kill the process. */
export async function emitBackgroundEvent(event: Event) {
  if (Platform.OS === 'android') {
    const runTask = headlessTaskProviders.get(EVENT_NAME)?.();
    await runTask?.(event);
  } else {
    DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
    await flushPromises();
  }
}

beforeEach(() => {
  Object.assign(notifeeState, createState());
});
