import { SECOND_MS } from '../../src/constants/durations';
import type { LocalDateTime, Timestamp } from '../../src/types/time';
import { toIsoDateTime, toLocalDateTime } from '../../src/utils/timeZones';
import { createEmitter } from '../fakes/createEmitter';
import type { SharedFile, ShareResult } from '../fakes/createFakeDocuments';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { loadDeviceSnapshot, saveDeviceSnapshot, type DeviceSettings } from './deviceSettings';
import { openDatabase } from './openDatabase';

export interface ShareRequest {
  file: SharedFile;
  onClose(result: ShareResult): void;
}

export interface SimulatorState {
  settings: DeviceSettings;
  localTime: LocalDateTime;
  /** The content of the share sheet, or null while it is closed. */
  shareRequest: ShareRequest | null;
}

/** The simulated phone: fakes with a running clock and state that survives a page reload. */
export interface Simulator {
  fakes: FakeServices;
  getTime(): Timestamp;
  getState(): SimulatorState;
  onChange(listener: () => void): () => void;
  /** Resolves after the notifications that are due under the new settings have been delivered. */
  updateSettings(changes: Partial<DeviceSettings>): Promise<void>;
  setShareRequest(shareRequest: ShareRequest | null): void;
  /** Writes the fake storage and files to IndexedDB. */
  saveChanges(): Promise<void>;
}

export async function createSimulator(): Promise<Simulator> {
  const fakes = createFakeServices();
  const changeEmitter = createEmitter();
  const { saveChanges } = await openDatabase(fakes);
  const snapshot = loadDeviceSnapshot();
  let state: SimulatorState = { settings: snapshot.settings, localTime: '', shareRequest: null };

  const getTime = () => Date.now() + state.settings.clockOffsetMs;

  function updateState(changes: Partial<SimulatorState>) {
    state = { ...state, ...changes };
    changeEmitter.notifyListeners();
  }

  async function tickClock() {
    updateState({ localTime: toLocalDateTime(getTime(), state.settings.timeZone) });
    await fakes.advanceTo(toIsoDateTime(getTime()));
  }

  async function updateSettings(changes: Partial<DeviceSettings>) {
    const settings = { ...state.settings, ...changes };
    updateState({ settings });
    fakes.device.setTimeZone(settings.timeZone);
    fakes.device.set24HourClock(settings.is24Hour);
    fakes.notifications.setSchedulingFailure(settings.isSchedulingFailing);
    fakes.systemSettings.setDeliveryRestrictions(
      settings.isDeliveryRestricted
        ? { blockedSounds: ['chirp'], exactAlarmsAllowed: false, batteryOptimized: true }
        : null,
    );
    await tickClock();
  }

  fakes.notifications.updateState(snapshot.notifications);
  await updateSettings(snapshot.settings);
  setInterval(tickClock, SECOND_MS);
  fakes.files.onChange(saveChanges);
  window.addEventListener('pagehide', () =>
    saveDeviceSnapshot({ settings: state.settings, notifications: fakes.notifications.getState() }),
  );

  return {
    fakes,
    getTime,
    getState: () => state,
    onChange: changeEmitter.addListener,
    updateSettings,
    setShareRequest: shareRequest => updateState({ shareRequest }),
    saveChanges,
  };
}
