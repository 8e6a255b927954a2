import { INITIAL_SCHEDULER_STATE, type SchedulerState } from '../fakes/createFakeScheduler';
import type { Switches } from './previewApi';

const SNAPSHOT_KEY = 'pouncebook-preview/device';

export interface DeviceSettings extends Switches {
  /** The simulated time minus the real time. */
  clockOffsetMs: number;
  timeZone: string;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  clockOffsetMs: 0,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  is24Hour: false,
  isDeliveryRestricted: false,
  isCameraDenied: false,
  isStorageSlow: false,
  isReadFailing: false,
  isSchedulingFailing: false,
  isPdfFailing: false,
};

interface DeviceSnapshot {
  settings: DeviceSettings;
  notifications: SchedulerState;
}

export function loadDeviceSnapshot(): DeviceSnapshot {
  const json = localStorage.getItem(SNAPSHOT_KEY);
  return json === null
    ? { settings: DEFAULT_DEVICE_SETTINGS, notifications: INITIAL_SCHEDULER_STATE }
    : JSON.parse(json);
}

/** Uses localStorage because its writes are synchronous and so complete while the page unloads. */
export function saveDeviceSnapshot(snapshot: DeviceSnapshot) {
  localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}
