import type { ReminderTarget, ReminderType, Sound } from '../reminder';
import type { IsoDateTime } from '../time';

/** `title` and `body` are plain text. */
export interface NotificationContent {
  id: string;
  title: string;
  body: string;
  sound: Sound;
}

/** Carries everything its actions need, because a rebuild drops delivered entries from the plan. */
export interface ReminderNotification extends NotificationContent {
  /** An `early` notification offers only "Log it". The others add "Snooze" and `quickLogTitle`. */
  type: ReminderType;
  fireAt: IsoDateTime;
  playtimeAt: IsoDateTime;
  /** One target, or several when reminders are combined. */
  targets: ReminderTarget[];
  /** Title of the one-tap logging action, such as "Played 10 min". */
  quickLogTitle: string;
  /** The duration that `quickLogTitle` names, or null when the cats' usual durations differ. */
  quickLogMin: number | null;
}

export interface NotificationAction {
  /** A press on the notification's body is reported as `log`. */
  actionId: 'log' | 'snooze' | 'quickLog';
  notification: ReminderNotification;
}

export type PermissionStatus = 'granted' | 'denied';

export interface NotificationScheduler {
  /**
   * Replaces any pending notification with the same id. One whose `fireAt` has passed fires within
   * seconds, unless it is already displayed.
   */
  schedule(notification: ReminderNotification): Promise<void>;
  /**
   * Cancels a pending notification. A displayed one stays. On Android this and `cancelAll` resolve
   * before their delete ends, and can erase an id that is scheduled again immediately afterwards.
   */
  cancel(id: string): Promise<void>;
  /** Removes every pending and displayed notification. */
  cancelAll(): Promise<void>;
  listPending(): Promise<ReminderNotification[]>;
  listDisplayed(): Promise<ReminderNotification[]>;
  /** Shows a notification with no actions immediately. */
  displayNotification(content: NotificationContent): Promise<void>;
  /** Removes a displayed notification. */
  dismissNotification(id: string): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Calls `handler` once per press, including the press that launched the app. A background
   * process stays alive until the returned promise resolves, for at most 15 seconds on iOS and 60
   * on Android. `handler` must not reject, and must be set while the entry module loads.
   */
  onAction(handler: (action: NotificationAction) => Promise<void>): void;
  /** Calls `handler` after a reminder is displayed. iOS reports this only in the foreground. */
  onDelivery(handler: () => Promise<void>): void;
}

/** Android settings that can silence or delay a reminder although permission is granted. */
export interface DeliveryRestrictions {
  blockedSounds: Sound[];
  exactAlarmsAllowed: boolean;
  batteryOptimized: boolean;
}

export interface SystemSettings {
  /** Resolves to null on a platform that has none of these settings. */
  getDeliveryRestrictions(): Promise<DeliveryRestrictions | null>;
  openAppSettings(): Promise<void>;
  /** Opens the settings of the channel for `sound`, or of all notifications when it is omitted. */
  openNotificationSettings(sound?: Sound): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
}
