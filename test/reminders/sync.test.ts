import { selectHasSchedulingFailed, selectNextReminder } from '../../src/redux/selectors/reminders';
import { deleteCat, setCatArchived } from '../../src/redux/thunks/cats';
import { deleteSession } from '../../src/redux/thunks/sessionDeletion';
import { changeSettings } from '../../src/redux/thunks/settings';
import { buildSession, buildSlot, listFireTimes, toInstant } from '../support/builders';
import { launchStore } from '../support/launchStore';
import {
  launchAtReminder,
  launchReminderStore,
  listPendingTimes,
  logSessionAt,
  saveSlots,
  TWO_CAT_RECORDS,
} from './reminderStore';

describe('a rebuild', () => {
  it('stores the id, slot, fire time and type of each notification', async () => {
    const { notifications, store } = await launchReminderStore();

    const pending = await notifications.listPending();

    expect(store.getData().plan).toEqual(
      pending.map(({ id, fireAt, type }) => ({ id, slotId: 'miso-afterWork', fireAt, type })),
    );
  });

  it('schedules every planned id again without cancelling it', async () => {
    const { services, notifications } = await launchReminderStore();
    ['schedule', 'cancel', 'cancelAll'].forEach(method => jest.spyOn(notifications, method));

    await launchStore(services);

    expect(notifications.schedule).toHaveBeenCalledTimes(14);
    expect(notifications.cancel).not.toHaveBeenCalled();
    expect(notifications.cancelAll).not.toHaveBeenCalled();
  });

  it('writes nothing when the plan is unchanged', async () => {
    const { services } = await launchReminderStore();
    jest.spyOn(services.storage, 'setMany');

    await launchStore(services);

    expect(services.storage.setMany).not.toHaveBeenCalled();
  });

  it.each([
    ['archived', setCatArchived('miso', true)],
    ['deleted', deleteCat('miso')],
  ])('cancels the reminders of a cat that is %s', async (_, thunk) => {
    const { notifications, store } = await launchReminderStore();

    await store.runThunk(thunk);

    expect(await notifications.listPending()).toEqual([]);
  });

  it('restores a skipped reminder when its session is deleted', async () => {
    const session = buildSession('2027-03-01T17:30');
    const { notifications, store } = await launchReminderStore({
      time: '2027-03-01T17:45',
      sessions: [session],
    });

    await store.runThunk(deleteSession(session.id));

    expect(await listPendingTimes(notifications)).toContain('2027-03-01T18:00');
  });

  it('refills the plan after a delivery', async () => {
    const { notifications } = await launchAtReminder();

    expect(await listPendingTimes(notifications)).toContain('2027-03-15T18:00');
  });

  it.each(['log', 'snooze', 'quickLog'])(
    'refills the plan after %s in a process that got no clock tick for days',
    async actionId => {
      const { services, notifications, reminder } = await launchAtReminder();
      services.clock.clearListeners();
      services.clock.setTime(toInstant('2027-03-05T12:00'));

      await notifications.pressAction(reminder.id, actionId);

      expect(await listPendingTimes(notifications)).toContain('2027-03-18T18:00');
    },
  );
});

describe('a device change', () => {
  it('moves the reminders when the zone changes while the app is open', async () => {
    const { services, notifications, store } = await launchReminderStore();

    services.device.setTimeZone('America/Chicago');
    services.clock.setTime(toInstant('2027-03-01T12:01'));
    await store.waitUntilIdle();

    const [nearest] = await notifications.listPending();
    expect(nearest.fireAt).toBe(toInstant('2027-03-01T18:00', 'America/Chicago'));
  });

  it('rewrites the notification text for a 12-hour clock on resume', async () => {
    const { services, notifications, store } = await launchReminderStore();

    services.device.set24HourClock(false);
    services.device.resume();
    await store.waitUntilIdle();

    const [nearest] = await notifications.listPending();
    expect(nearest.body).toContain('6:00 PM');
  });

  it('updates the countdown on resume after days with no clock tick', async () => {
    const { services, store } = await launchReminderStore();
    services.clock.clearListeners();
    await services.advanceTo(toInstant('2027-03-05T12:00'));

    services.device.resume();

    expect(selectNextReminder(store.getState(), null).fireAt).toBe(toInstant('2027-03-05T18:00'));
  });
});

describe('a pause', () => {
  it('ends after more than 14 days without the app being opened', async () => {
    const { services, notifications, store } = await launchReminderStore();
    await store.runThunk(changeSettings({ pausedUntil: '2027-04-01' }));

    services.stopProcess();
    await services.advanceTo(toInstant('2027-04-01T19:00'));

    expect(listFireTimes(notifications.listDelivered())).toEqual(['2027-04-01T18:00']);
  });
});

describe('a logged session', () => {
  it('removes the displayed reminder of its own cat only', async () => {
    const { notifications, store } = await launchAtReminder(TWO_CAT_RECORDS);

    await store.runThunk(logSessionAt('2027-03-01T18:00'));

    expect(await notifications.listDisplayed()).toMatchObject([{ targets: [{ catId: 'otto' }] }]);
  });

  it('leaves a combined reminder that another cat still needs', async () => {
    const { notifications, store, reminder } = await launchAtReminder({
      ...TWO_CAT_RECORDS,
      settings: { combineReminders: true },
    });

    await store.runThunk(logSessionAt('2027-03-01T18:00'));

    expect(await notifications.listDisplayed()).toEqual([reminder]);
  });
});

describe('a failure', () => {
  it('of the scheduler keeps the stored plan', async () => {
    const { notifications, store } = await launchReminderStore({ slots: [] });
    notifications.setSchedulingFailure(true);

    await store.runThunk(saveSlots([buildSlot('18:00')]));

    expect(store.getData().plan).toHaveLength(14);
  });

  it('of the scheduler is retried at the next open', async () => {
    const { services, notifications, store } = await launchReminderStore({ slots: [] });
    notifications.setSchedulingFailure(true);
    await store.runThunk(saveSlots([buildSlot('18:00')]));
    notifications.setSchedulingFailure(false);

    await launchStore(services);

    expect(await notifications.listPending()).toHaveLength(14);
  });

  it('of one request is reported and does not stop the others', async () => {
    const { notifications, store } = await launchReminderStore({ slots: [] });
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Invalid trigger'));

    await store.runThunk(saveSlots([buildSlot('18:00')]));

    expect(selectHasSchedulingFailed(store.getState())).toBe(true);
    expect(await notifications.listPending()).toHaveLength(13);
  });

  it('to write the plan does not stop the reminders', async () => {
    const { services, notifications } = await launchReminderStore();
    services.storage.failNextWrite();

    await services.advanceTo(toInstant('2027-03-01T18:00'));

    expect(await listPendingTimes(notifications)).toContain('2027-03-15T18:00');
  });

  it('to read storage leaves the pending notifications', async () => {
    const { services, notifications } = await launchReminderStore();
    services.storage.failNextRead();
    const store = await launchStore(services);

    services.device.resume();
    await store.waitUntilIdle();

    expect(await notifications.listPending()).toHaveLength(14);
  });

  it('to read storage with no UI is retried at the next delivery', async () => {
    const { services, notifications } = await launchReminderStore();
    services.storage.failNextRead();
    await launchStore(services);

    await services.advanceTo(toInstant('2027-03-01T18:00'));

    expect(await listPendingTimes(notifications)).toContain('2027-03-15T18:00');
  });
});
