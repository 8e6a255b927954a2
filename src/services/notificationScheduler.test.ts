import { Platform } from 'react-native';
import {
  AUTHORIZATION_STATUSES,
  fireTrigger,
  notifeeModule,
  notifeeState,
} from '../../test/nativeModules/notifee';
import { describeOnPlatform } from '../../test/nativeModules/platforms';
import { buildReminder, SAMPLE_CONTENT } from '../../test/nativeModules/reminderNotifications';
import { createNotificationScheduler } from './notificationScheduler';

let scheduler;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-01T12:00:00.000Z'));
  scheduler = createNotificationScheduler();
});

async function displayReminder(reminder) {
  await scheduler.schedule(reminder);
  fireTrigger(reminder.id);
}

describe('schedule', () => {
  it('lists the reminder as pending with every field unchanged', async () => {
    const reminder = buildReminder({ title: 'Time to play with <Mr & Mrs> 🐈' });

    await scheduler.schedule(reminder);

    expect(await scheduler.listPending()).toEqual([reminder]);
  });

  it('replaces a pending reminder with the same id', async () => {
    await scheduler.schedule(buildReminder({ sound: 'chirp' }));

    await scheduler.schedule(buildReminder({ sound: 'bell' }));

    expect(await scheduler.listPending()).toEqual([buildReminder({ sound: 'bell' })]);
  });

  it('does not repeat a reminder that fired while the plan was being built', async () => {
    const reminder = buildReminder();
    await displayReminder(reminder);
    Date.now.mockReturnValue(Date.parse(reminder.fireAt) + 200);

    await scheduler.schedule(reminder);

    expect(await scheduler.listPending()).toEqual([]);
  });

  it('shares its setup calls between 64 concurrent reminders', async () => {
    const reminders = Array.from({ length: 64 }, (_, index) => buildReminder({ id: `id${index}` }));

    await Promise.all(reminders.map(scheduler.schedule));

    const nativeCalls = Object.values(notifeeModule).flatMap(method => method.mock.calls);
    const expectedSetupCallCount = Platform.select({ ios: 3, android: 2 });
    expect(nativeCalls).toHaveLength(64 + expectedSetupCallCount);
  });

  it('succeeds after a call whose setup failed', async () => {
    notifeeModule.getNotificationSettings.mockRejectedValueOnce(new Error('Service unavailable'));
    await expect(scheduler.schedule(buildReminder())).rejects.toThrow('Service unavailable');

    await scheduler.schedule(buildReminder());

    expect(await scheduler.listPending()).toHaveLength(1);
  });

  it("rejects, instead of throwing, when Notifee's validator refuses the reminder", async () => {
    const result = scheduler.schedule(buildReminder({ id: '' }));

    await expect(result).rejects.toThrow('invalid notification ID');
  });
});

describe('with a displayed and a pending reminder that share an id', () => {
  const displayedReminder = buildReminder();
  const pendingReminder = buildReminder({ type: 'snooze', fireAt: '2027-03-01T23:15:00.000Z' });

  beforeEach(async () => {
    await displayReminder(displayedReminder);
    await scheduler.schedule(pendingReminder);
  });

  it('cancel removes only the pending one', async () => {
    await scheduler.cancel(pendingReminder.id);

    expect(await scheduler.listPending()).toEqual([]);
    expect(await scheduler.listDisplayed()).toEqual([displayedReminder]);
  });

  it('dismissNotification removes only the displayed one', async () => {
    await scheduler.dismissNotification(displayedReminder.id);

    expect(await scheduler.listPending()).toEqual([pendingReminder]);
    expect(await scheduler.listDisplayed()).toEqual([]);
  });

  it('cancelAll removes both', async () => {
    await scheduler.cancelAll();

    expect(await scheduler.listPending()).toEqual([]);
    expect(await scheduler.listDisplayed()).toEqual([]);
  });
});

describe('displayNotification', () => {
  const getSamplePayload = () => notifeeState.displayed.get(SAMPLE_CONTENT.id).notification;

  it('shows a notification with no buttons', async () => {
    await scheduler.displayNotification(SAMPLE_CONTENT);

    const buttonsProperty = Platform.select({ ios: 'ios.categoryId', android: 'android.actions' });
    expect(getSamplePayload()).not.toHaveProperty(buttonsProperty);
  });

  it('is not listed as a reminder', async () => {
    await scheduler.displayNotification(SAMPLE_CONTENT);

    expect(await scheduler.listDisplayed()).toEqual([]);
  });

  it('uses the new sound when an id is shown again', async () => {
    await scheduler.displayNotification({ ...SAMPLE_CONTENT, sound: 'chirp' });

    await scheduler.displayNotification({ ...SAMPLE_CONTENT, sound: 'purr' });

    expect(getSamplePayload()[Platform.OS]).toMatchObject(
      Platform.select({ ios: { sound: 'purr.wav' }, android: { channelId: 'reminders-purr-v1' } }),
    );
  });

  describeOnPlatform('android', () => {
    it('creates its channel when no reminder was ever scheduled', async () => {
      await scheduler.displayNotification(SAMPLE_CONTENT);

      expect(notifeeState.channels.has(getSamplePayload().android.channelId)).toBe(true);
    });

    it('removes the notification with the same id before it shows the new one', async () => {
      await scheduler.displayNotification(SAMPLE_CONTENT);
      notifeeModule.displayNotification.mockResolvedValue();

      await scheduler.displayNotification(SAMPLE_CONTENT);

      expect(notifeeState.displayed.size).toBe(0);
    });
  });
});

describe('getPermission', () => {
  it.each([
    ['authorized', 'granted'],
    ['provisional', 'granted'],
    ['denied', 'denied'],
    ['notDetermined', 'denied'],
  ])('reports %s as %s', async (nativeStatus, expectedStatus) => {
    notifeeState.authorizationStatus = AUTHORIZATION_STATUSES[nativeStatus];

    expect(await scheduler.getPermission()).toBe(expectedStatus);
  });

  it('does not prompt', async () => {
    await scheduler.getPermission();

    expect(notifeeModule.requestPermission).not.toHaveBeenCalled();
  });
});

describe('requestPermission', () => {
  it("returns the user's answer to the prompt", async () => {
    notifeeModule.requestPermission.mockResolvedValue({
      authorizationStatus: AUTHORIZATION_STATUSES.denied,
    });

    expect(await scheduler.requestPermission()).toBe('denied');
  });

  describeOnPlatform('ios', () => {
    it('asks for alerts with sound', async () => {
      await scheduler.requestPermission();

      expect(notifeeModule.requestPermission).toHaveBeenCalledWith(
        expect.objectContaining({ alert: true, sound: true, provisional: false }),
      );
    });
  });
});
