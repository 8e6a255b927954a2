import { notifeeModule, notifeeState } from '../../../test/nativeModules/notifee';
import { describeOnPlatform } from '../../../test/nativeModules/platforms';
import { buildReminder } from '../../../test/nativeModules/reminderNotifications';
import { createNotificationScheduler } from '../notificationScheduler';

const shortReminder = buildReminder({ id: 'short', quickLogTitle: 'Played 5 min' });
const longReminder = buildReminder({ id: 'long', quickLogTitle: 'Played 30 min' });

function getButtons(reminder) {
  const { categoryId } = notifeeState.pending.get(reminder.id).notification.ios;
  return notifeeState.categories.find(category => category.id === categoryId).actions;
}

describeOnPlatform('ios', () => {
  it.each(['main', 'snooze'])(
    'gives type %s three buttons, and only "Log it" opens the app',
    async type => {
      const reminder = buildReminder({ type, quickLogTitle: 'Played 25 min' });

      await createNotificationScheduler().schedule(reminder);

      expect(getButtons(reminder)).toEqual([
        { id: 'log', title: 'Log it', foreground: true },
        { id: 'snooze', title: 'Snooze', foreground: false },
        { id: 'quickLog', title: 'Played 25 min', foreground: false },
      ]);
    },
  );

  it('gives a nudge only "Log it"', async () => {
    const nudge = buildReminder({ type: 'early' });

    await createNotificationScheduler().schedule(nudge);

    expect(getButtons(nudge)).toEqual([{ id: 'log', title: 'Log it', foreground: true }]);
  });

  it('keeps the quickLogTitle of each concurrently scheduled reminder', async () => {
    const scheduler = createNotificationScheduler();

    await Promise.all([scheduler.schedule(shortReminder), scheduler.schedule(longReminder)]);

    expect(getButtons(shortReminder).at(-1).title).toBe('Played 5 min');
    expect(getButtons(longReminder).at(-1).title).toBe('Played 30 min');
  });

  it('leaves the buttons from an earlier launch unchanged, with no text input', async () => {
    await createNotificationScheduler().schedule(shortReminder);
    const expectedButtons = getButtons(shortReminder);

    await createNotificationScheduler().schedule(longReminder);

    expect(getButtons(shortReminder)).toEqual(expectedButtons);
  });

  it('registers a category again after a failed attempt', async () => {
    const scheduler = createNotificationScheduler();
    notifeeModule.setNotificationCategories.mockRejectedValueOnce(new Error('Service unavailable'));
    await expect(scheduler.schedule(shortReminder)).rejects.toThrow('Service unavailable');

    await scheduler.schedule(shortReminder);

    expect(getButtons(shortReminder)).toHaveLength(3);
  });
});

describeOnPlatform('android', () => {
  it('registers no category', async () => {
    await createNotificationScheduler().schedule(shortReminder);

    expect(notifeeModule.setNotificationCategories).not.toHaveBeenCalled();
  });
});
