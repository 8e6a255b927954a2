import { syncNotifications } from '../../src/redux/thunks/notificationSync';
import { changeSettings } from '../../src/redux/thunks/settings';
import { buildPrefs, buildSlot, toInstant } from '../support/builders';
import {
  launchAtReminder,
  launchReminderStore,
  listPendingTimes,
  logSessionAt,
  saveSlots,
} from './reminderStore';

// Setting the clock without delivering leaves a notification pending, like a late Android alarm.

describe('an overdue reminder', () => {
  it.each(['18:00', '19:00'])('stays pending after a rebuild at %s', async time => {
    const { services, notifications, store } = await launchReminderStore();
    services.clock.setTime(toInstant(`2027-03-01T${time}`));

    await store.runThunk(syncNotifications());

    expect(await listPendingTimes(notifications)).toContain('2027-03-01T18:00');
  });

  it('is cancelled when it is many hours late', async () => {
    const { services, notifications, store } = await launchReminderStore();
    services.clock.setTime(toInstant('2027-03-01T23:00'));

    await store.runThunk(syncNotifications());

    expect(await listPendingTimes(notifications)).not.toContain('2027-03-01T18:00');
  });

  it.each([
    ['its playtime is logged', logSessionAt('2027-03-01T18:05')],
    ['its slot is disabled', saveSlots([buildSlot('18:00', { enabled: false })])],
    ['its slot moves to another time', saveSlots([buildSlot('19:00')])],
    ['its weekday is deselected', saveSlots([buildSlot('18:00', { weekdays: [2] })])],
    ['quiet hours now cover it', changeSettings({ quietEnabled: true, quietStart: '17:00' })],
    ['reminders are paused', changeSettings({ pausedUntil: '2027-03-05' })],
  ])('is cancelled when %s', async (_, thunk) => {
    const { services, notifications, store } = await launchReminderStore();
    services.clock.setTime(toInstant('2027-03-01T18:05'));

    await store.runThunk(thunk);

    expect(await listPendingTimes(notifications)).not.toContain('2027-03-01T18:00');
  });

  it('is replaced when its time is still ahead in a new zone', async () => {
    const { services, notifications, store } = await launchReminderStore();

    services.device.setTimeZone('America/Chicago');
    services.clock.setTime(toInstant('2027-03-01T17:30', 'America/Chicago'));
    await store.waitUntilIdle();

    const [nearest] = await notifications.listPending();
    expect(nearest.fireAt).toBe(toInstant('2027-03-01T18:00', 'America/Chicago'));
  });
});

describe('an overdue nudge', () => {
  const prefs = [buildPrefs({ earlyNudge: true })];

  it('stays pending after a rebuild before its playtime', async () => {
    const { services, notifications, store } = await launchReminderStore({ prefs });
    services.clock.setTime(toInstant('2027-03-01T17:59'));

    await store.runThunk(syncNotifications());

    expect(await listPendingTimes(notifications)).toContain('2027-03-01T17:50');
  });

  it('is cancelled at its playtime', async () => {
    const { services, notifications, store } = await launchReminderStore({ prefs });
    services.clock.setTime(toInstant('2027-03-01T18:00'));

    await store.runThunk(syncNotifications());

    expect(await listPendingTimes(notifications)).not.toContain('2027-03-01T17:50');
  });
});

describe('an overdue snooze', () => {
  async function launchWithOverdueSnooze() {
    const { services, notifications, store, reminder } = await launchAtReminder();
    await notifications.pressAction(reminder.id, 'snooze');
    services.clock.setTime(toInstant('2027-03-01T18:20'));
    return { notifications, store };
  }

  it('stays pending after a rebuild', async () => {
    const { notifications, store } = await launchWithOverdueSnooze();

    await store.runThunk(syncNotifications());

    expect(await listPendingTimes(notifications)).toContain('2027-03-01T18:15');
  });

  it.each([
    ['its slot is removed', saveSlots([])],
    ['quiet hours now cover it', changeSettings({ quietEnabled: true, quietStart: '18:10' })],
  ])('is cancelled when %s', async (_, thunk) => {
    const { notifications, store } = await launchWithOverdueSnooze();

    await store.runThunk(thunk);

    expect(await listPendingTimes(notifications)).not.toContain('2027-03-01T18:15');
  });
});
