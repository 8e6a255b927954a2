import type { Device } from '../../src/types/services/device';
import type { Appearance } from '../../src/types/settings';
import { createEmitter } from './createEmitter';

export interface FakeDevice extends Device {
  /** Does not resume the app. */
  setTimeZone(timeZone: string): void;
  /** Does not resume the app. */
  set24HourClock(is24Hour: boolean): void;
  resume(): void;
  getAppearance(): Appearance;
  isLaunchScreenVisible(): boolean;
  showLaunchScreen(): void;
  clearListeners(): void;
}

export function createFakeDevice(options: { timeZone: string; is24Hour: boolean }): FakeDevice {
  const resumeEmitter = createEmitter();
  const state = { ...options, appearance: 'system' as Appearance, isLaunchScreenVisible: true };

  return {
    getTimeZone: () => state.timeZone,
    uses24HourClock: () => state.is24Hour,
    onResume: resumeEmitter.addListener,
    setAppearance(appearance) {
      state.appearance = appearance;
    },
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
    getAppearance: () => state.appearance,
    isLaunchScreenVisible: () => state.isLaunchScreenVisible,
    showLaunchScreen() {
      state.isLaunchScreenVisible = true;
    },
    clearListeners: resumeEmitter.clearListeners,
  };
}
