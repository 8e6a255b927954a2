import type { ReminderType } from '../../src/types/reminder';
import type { NotificationContent, PermissionStatus } from '../../src/types/services/notifications';
import type { IsoDateTime, LocalMonth } from '../../src/types/time';
import type { ActionId } from '../fakes/createFakeScheduler';
import type { AppRecords } from '../fixtures/buildAppData';

export const FIXTURE_NAMES = ['empty', 'demo', 'large'] as const;
export type FixtureName = (typeof FIXTURE_NAMES)[number];

/** Conditions of the simulated phone. Each stays in effect until it is switched off. */
export interface Switches {
  is24Hour: boolean;
  /** Reports Android's restrictions: a blocked channel, inexact alarms and battery optimization. */
  isDeliveryRestricted: boolean;
  isCameraDenied: boolean;
  isStorageSlow: boolean;
  isReadFailing: boolean;
  isSchedulingFailing: boolean;
  isPdfFailing: boolean;
}

/** `type` and `fireAt` are null for a notification that is not a reminder. */
export interface NotificationSummary extends NotificationContent {
  type: ReminderType | null;
  fireAt: IsoDateTime | null;
}

/** The type of `window.preview`. Each method resolves once the app is idle. */
export interface PreviewApi {
  /** Sets the clock, which keeps running, and delivers the notifications that are due. */
  setTime(time: IsoDateTime): Promise<void>;
  /** Sets the clock to the fire time of the first pending notification, if there is one. */
  fireNextReminder(): Promise<void>;
  /** Resumes the app afterward, as do `setPermission` and `setSwitches`. */
  setTimeZone(timeZone: string): Promise<void>;
  setPermission(status: PermissionStatus): Promise<void>;
  setSwitches(changes: Partial<Switches>): Promise<void>;
  failNextWrite(): Promise<void>;
  /** Replaces all data, photos and notifications, grants the permission and restarts the app. */
  loadData(records: AppRecords): Promise<void>;
  /** Like `loadData`, with sample data that ends at the current time. `empty` is a fresh install. */
  loadFixture(name: FixtureName): Promise<void>;
  /** Truncates the stored sessions of `month`, by default the oldest, and restarts the app. */
  corruptMonth(month?: LocalMonth): Promise<void>;
  /** Starts a new app on the same storage, clock and notifications, without a page load. */
  restartApp(): Promise<void>;
  /** Restores the real time and time zone and the default switches, then loads `empty`. */
  resetDevice(): Promise<void>;
  listPending(): Promise<NotificationSummary[]>;
  /** Returns every notification that has been displayed, oldest first. */
  listDelivered(): Promise<NotificationSummary[]>;
  pressAction(id: string, actionId: ActionId): Promise<void>;
}

declare global {
  interface Window {
    /** Assigned once the app has started. */
    preview: PreviewApi;
  }
}
