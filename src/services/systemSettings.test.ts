import { Linking } from 'react-native';
import { notifeeModule, notifeeState } from '../../test/nativeModules/notifee';
import { describeOnPlatform } from '../../test/nativeModules/platforms';
import { systemSettings } from './systemSettings';

beforeEach(() => {
  Linking.openSettings.mockClear();
});

it("opens the app's page in the system settings", async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describeOnPlatform('ios', () => {
  it('reports that the platform has no delivery restrictions', async () => {
    expect(await systemSettings.getDeliveryRestrictions()).toBeNull();
  });

  it("opens the app's page for notification settings", async () => {
    await systemSettings.openNotificationSettings('purr');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', () => {
  it('reports an unrestricted device', async () => {
    expect(await systemSettings.getDeliveryRestrictions()).toEqual({
      blockedSounds: [],
      exactAlarmsAllowed: true,
      batteryOptimized: false,
    });
  });

  it('reports each restriction that is in effect', async () => {
    notifeeState.blockedChannelIds.add('reminders-purr-v1');
    notifeeState.exactAlarmsAllowed = false;
    notifeeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);

    expect(await systemSettings.getDeliveryRestrictions()).toEqual({
      blockedSounds: ['purr'],
      exactAlarmsAllowed: false,
      batteryOptimized: true,
    });
  });

  it("opens a sound's channel although no reminder was ever scheduled", async () => {
    await systemSettings.openNotificationSettings('bell');

    const [channelId] = notifeeModule.openNotificationSettings.mock.lastCall;
    expect(notifeeState.channels.get(channelId).sound).toBe('bell');
  });

  it('opens the settings of all notifications when no sound is given', async () => {
    await systemSettings.openNotificationSettings();

    expect(notifeeModule.openNotificationSettings).toHaveBeenCalledWith(null);
  });

  it('opens the exact alarm setting', async () => {
    await systemSettings.openExactAlarmSettings();

    expect(notifeeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the battery optimization setting', async () => {
    await systemSettings.openBatterySettings();

    expect(notifeeModule.openBatteryOptimizationSettings).toHaveBeenCalledTimes(1);
  });
});
