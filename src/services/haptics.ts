import { noop } from 'es-toolkit/function';
import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../types/services/device';

// `performAndroidHapticsAsync` follows the system's touch feedback setting, and the two effects
// used here exist on every API level. Feedback is optional, so a failure is ignored.

export const haptics: Haptics = {
  playSelection() {
    const playback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync();
    playback.catch(noop);
  },

  playSuccess() {
    const playback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Long_Press)
        : notificationAsync(NotificationFeedbackType.Success);
    playback.catch(noop);
  },
};
