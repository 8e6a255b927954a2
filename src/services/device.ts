import { Appearance, AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getTimeZone, uses24HourClock } from 'react-native-localize';
import type { Device } from '../types/services/device';

export const device: Device = {
  getTimeZone,
  uses24HourClock,

  onResume(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },

  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
};
