import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type AndroidAction,
  type Notification,
} from '@notifee/react-native';
import { escape as escapeHtml } from 'es-toolkit/string';
import { Platform } from 'react-native';
import { ACCENT_COLORS } from '../../constants/palette';
import type { NotificationContent, ReminderNotification } from '../../types/services/notifications';
import {
  ANDROID_NOTIFICATION_ICON,
  ANDROID_SOUND_RESOURCES,
  IOS_SOUND_FILES,
} from '../notificationAssets';
import { BODY_PRESS_ID, listReminderButtons, NUDGE_BUTTONS } from './actions';
import { getChannelId } from './androidChannels';
import { getCategoryId } from './iosCategories';

/** Notifee parses notification text as HTML on Android and shows it unchanged on iOS. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

function buildAndroidActions({ type, quickLogTitle }: ReminderNotification): AndroidAction[] {
  const buttons = type === 'early' ? NUDGE_BUTTONS : listReminderButtons(quickLogTitle);
  return buttons.map(({ id, title, opensApp }) => ({
    title: escapeText(title),
    pressAction: opensApp ? { id, launchActivity: 'default' } : { id },
  }));
}

/** Builds a notification that has no buttons and opens the app when it is pressed. */
export function buildPayload({ id, title, body, sound }: NotificationContent): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: getChannelId(sound),
      smallIcon: ANDROID_NOTIFICATION_ICON,
      color: ACCENT_COLORS.green.light.action,
      category: AndroidCategory.REMINDER,
      pressAction: { id: BODY_PRESS_ID },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // Android 7 has no channels and reads these two from the notification.
      sound: ANDROID_SOUND_RESOURCES[sound],
      importance: AndroidImportance.HIGH,
    },
    ios: {
      sound: IOS_SOUND_FILES[sound],
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
}

export function buildReminderPayload(reminder: ReminderNotification): Notification {
  const payload = buildPayload(reminder);
  return {
    ...payload,
    // Notifee rejects an array as a `data` value, so the reminder is stored as one string.
    data: { reminder: JSON.stringify(reminder) },
    android: { ...payload.android, actions: buildAndroidActions(reminder) },
    ios: { ...payload.ios, categoryId: getCategoryId(reminder) },
  };
}

/** Returns null unless `payload` was built by `buildReminderPayload`. */
export function parseReminder(payload: Notification | undefined): ReminderNotification | null {
  const json = payload?.data?.reminder;
  return typeof json === 'string' ? JSON.parse(json) : null;
}
