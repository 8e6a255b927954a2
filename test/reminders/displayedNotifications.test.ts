import { startPlayTimer } from '../../src/redux/thunks/timer';
import { buildPrefs, buildSlot, listFireTimes, toInstant } from '../support/builders';
import {
  launchAtReminder,
  listPendingOfType,
  logSessionAt,
  TWO_CAT_RECORDS,
} from './reminderStore';

describe('a delivered reminder', () => {
  it('replaces its nudge', async () => {
    const { notifications } = await launchAtReminder({ prefs: [buildPrefs({ earlyNudge: true })] });

    expect(await notifications.listDisplayed()).toMatchObject([{ type: 'main' }]);
  });

  it('replaces an older reminder of its slot and keeps that of another slot', async () => {
    const { services, notifications } = await launchAtReminder({
      slots: [buildSlot('18:00'), buildSlot('21:30', { kind: 'preBed' })],
    });

    await services.advanceTo(toInstant('2027-03-02T18:00'));

    expect(listFireTimes(await notifications.listDisplayed())).toEqual([
      '2027-03-01T21:30',
      '2027-03-02T18:00',
    ]);
  });
});

describe('starting the timer', () => {
  it('removes the displayed reminder of its cat', async () => {
    const { notifications, store } = await launchAtReminder(TWO_CAT_RECORDS);

    await store.runThunk(startPlayTimer('miso'));

    expect(await notifications.listDisplayed()).toMatchObject([{ targets: [{ catId: 'otto' }] }]);
  });

  it('cancels the snooze of its cat', async () => {
    const { notifications, store, reminder } = await launchAtReminder();
    await notifications.pressAction(reminder.id, 'snooze');

    await store.runThunk(startPlayTimer('miso'));

    expect(await listPendingOfType(notifications, 'snooze')).toEqual([]);
  });
});

describe('snoozing a combined reminder', () => {
  it('omits a cat that has been logged since it was delivered', async () => {
    const { notifications, store, reminder } = await launchAtReminder({
      ...TWO_CAT_RECORDS,
      settings: { combineReminders: true },
    });
    await store.runThunk(logSessionAt('2027-03-01T18:00'));

    await notifications.pressAction(reminder.id, 'snooze');

    expect(await listPendingOfType(notifications, 'snooze')).toMatchObject([
      { targets: [{ catId: 'otto' }] },
    ]);
  });
});
