import type { Device } from '../../src/types/services/device';
import { createEmitter } from './createEmitter';

export interface FakeDevice extends Device {
  /** Does not resume the app. */
  setTimeZone(timeZone: string): void;
  /** Does not resume the app. */
  set24HourClock(is24Hour: boolean): void;
  resume(): void;
  isLaunchScreenVisible(): boolean;
  showLaunchScreen(): void;
  clearListeners(): void;
}

export function createFakeDevice(options: { timeZone: string; is24Hour: boolean }): FakeDevice {
  const resumeEmitter = createEmitter();
  const state = { ...options, isLaunchScreenVisible: true };

  return {
    getTimeZone: () => state.timeZone,
    uses24HourClock: () => state.is24Hour,
    onResume: resumeEmitter.addListener,
    async hideLaunchScreen() {
      state.isLaunchScreenVisible = false;
    },

    setTimeZone(timeZone) {
      state.timeZone = timeZone;
    },
    set24HourClock(is24Hour) {
      state.is24Hour = is24Hour;
    },
    resume: resumeEmitter.notifyListeners,
    isLaunchScreenVisible: () => state.isLaunchScreenVisible,
    showLaunchScreen() {
      state.isLaunchScreenVisible = true;
    },
    clearListeners: resumeEmitter.clearListeners,
  };
}
