import { notifeeState } from '../../../test/nativeModules/notifee';
import { describeOnPlatform } from '../../../test/nativeModules/platforms';
import { buildReminder } from '../../../test/nativeModules/reminderNotifications';
import { SOUNDS } from '../../types/reminder';
import { createNotificationScheduler } from '../notificationScheduler';

const HIGH_IMPORTANCE = 4;

async function schedulePayload(overrides) {
  const reminder = buildReminder(overrides);
  await createNotificationScheduler().schedule(reminder);
  return notifeeState.pending.get(reminder.id).notification;
}

describeOnPlatform('android', () => {
  it.each(SOUNDS)('uses a versioned high-importance channel that plays %s', async sound => {
    const { android } = await schedulePayload({ sound });

    expect(notifeeState.channels.get(android.channelId)).toMatchObject({
      id: `reminders-${sound}-v1`,
      sound,
      importance: HIGH_IMPORTANCE,
    });
  });

  it('repeats the sound and importance on the notification for Android 7', async () => {
    const { android } = await schedulePayload({ sound: 'bell' });

    expect(android).toMatchObject({ sound: 'bell', importance: HIGH_IMPORTANCE });
  });

  it('uses the notification icon', async () => {
    const { android } = await schedulePayload();

    expect(android.smallIcon).toBe('ic_notification');
  });

  it('escapes HTML in the title, the body and the expanded text', async () => {
    const payload = await schedulePayload({ title: '<b>Miso', body: 'Tom & Fig' });

    expect(payload).toMatchObject({
      title: '&lt;b&gt;Miso',
      body: 'Tom &amp; Fig',
      android: { style: { text: 'Tom &amp; Fig' } },
    });
  });

  it('opens the app when the body is pressed', async () => {
    const { android } = await schedulePayload();

    expect(android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
  });

  it.each(['main', 'snooze'])(
    'gives type %s three buttons, and only "Log it" opens the app',
    async type => {
      const { android } = await schedulePayload({ type, quickLogTitle: 'Played 25 min' });

      expect(android.actions).toEqual([
        { title: 'Log it', pressAction: { id: 'log', launchActivity: 'default' } },
        { title: 'Snooze', pressAction: { id: 'snooze' } },
        { title: 'Played 25 min', pressAction: { id: 'quickLog' } },
      ]);
    },
  );

  it('gives a nudge only "Log it"', async () => {
    const { android } = await schedulePayload({ type: 'early' });

    expect(android.actions.map(({ title }) => title)).toEqual(['Log it']);
  });
});

describeOnPlatform('ios', () => {
  it.each(SOUNDS)('names the bundled file for %s', async sound => {
    const { ios } = await schedulePayload({ sound });

    expect(ios.sound).toBe(`${sound}.wav`);
  });

  it('shows a banner with sound while the app is in the foreground', async () => {
    const { ios } = await schedulePayload();

    expect(ios.foregroundPresentationOptions).toMatchObject({ banner: true, sound: true });
  });

  it('does not escape HTML', async () => {
    const payload = await schedulePayload({ title: '<b>Miso', body: 'Tom & Fig' });

    expect(payload).toMatchObject({ title: '<b>Miso', body: 'Tom & Fig' });
  });
});
