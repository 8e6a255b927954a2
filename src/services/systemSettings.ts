import notifee from '@notifee/react-native';
import { filterAsync } from 'es-toolkit/array';
import { Linking, Platform } from 'react-native';
import { SOUNDS } from '../types/reminder';
import type { SystemSettings } from '../types/services/notifications';
import { createChannels, getChannelId } from './notifee/androidChannels';
import { canScheduleExactAlarms } from './notifee/triggers';

export const systemSettings: SystemSettings = {
  async getDeliveryRestrictions() {
    if (Platform.OS === 'ios') {
      return null;
    }
    const [blockedSounds, exactAlarmsAllowed, batteryOptimized] = await Promise.all([
      filterAsync(SOUNDS, sound => notifee.isChannelBlocked(getChannelId(sound))),
      canScheduleExactAlarms(),
      notifee.isBatteryOptimizationEnabled(),
    ]);
    return { blockedSounds, exactAlarmsAllowed, batteryOptimized };
  },

  async openNotificationSettings(sound) {
    if (Platform.OS === 'ios') {
      // `notifee.openNotificationSettings` does nothing on iOS.
      await Linking.openSettings();
      return;
    }
    // Android has no settings page for a channel that does not exist yet.
    await createChannels();
    await notifee.openNotificationSettings(sound && getChannelId(sound));
  },

  openAppSettings: () => Linking.openSettings(),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};
