import { deleteCat, setCatArchived } from '../../src/redux/thunks/cats';
import { changeSettings } from '../../src/redux/thunks/settings';
import { buildSlot, listFireTimes, toInstant } from '../support/builders';
import { launchStore } from '../support/launchStore';
import {
  launchAtReminder,
  listPendingOfType,
  logSessionAt,
  saveSlots,
  TWO_CAT_RECORDS,
} from './reminderStore';

const QUIET_SETTINGS = { quietEnabled: true, quietStart: '18:10', quietEnd: '07:00' };

const listSnoozeTimes = async notifications =>
  listFireTimes(await listPendingOfType(notifications, 'snooze'));

describe('a snooze', () => {
  it('counts from the press, also in a process that gets no clock tick', async () => {
    const { services, notifications, reminder } = await launchAtReminder();
    services.clock.clearListeners();
    services.clock.setTime(toInstant('2027-03-01T18:40'));

    await notifications.pressAction(reminder.id, 'snooze');

    expect(await listSnoozeTimes(notifications)).toEqual(['2027-03-01T18:55']);
  });

  it('uses the stored length when the press starts the process', async () => {
    const { services, notifications, reminder } = await launchAtReminder({
      settings: { snoozeMin: 30 },
    });
    services.stopProcess();

    await notifications.pressAction(reminder.id, 'snooze');
    await launchStore(services);

    expect(await listSnoozeTimes(notifications)).toEqual(['2027-03-01T18:30']);
  });

  it('leaves every other reminder unchanged', async () => {
    const { notifications, reminder } = await launchAtReminder(TWO_CAT_RECORDS);
    const expectedReminders = await notifications.listPending();

    await notifications.pressAction(reminder.id, 'snooze');

    expect(await listPendingOfType(notifications, 'main')).toEqual(expectedReminders);
  });

  it('can be snoozed again after it fires', async () => {
    const { services, notifications, reminder } = await launchAtReminder();
    await notifications.pressAction(reminder.id, 'snooze');
    await services.advanceTo(toInstant('2027-03-01T18:15'));

    await notifications.pressAction(notifications.listDelivered().at(-1).id, 'snooze');

    expect(await listSnoozeTimes(notifications)).toEqual(['2027-03-01T18:30']);
  });

  it('is replaced by a second snooze of the same reminder', async () => {
    const { services, notifications, reminder } = await launchAtReminder();
    await notifications.pressAction(reminder.id, 'snooze');
    await services.advanceTo(toInstant('2027-03-01T18:05'));
    notifications.updateState({ displayed: [reminder] });

    await notifications.pressAction(reminder.id, 'snooze');

    expect(await listSnoozeTimes(notifications)).toEqual(['2027-03-01T18:20']);
  });

  it('moves to the end of the quiet hours that contain its fire time', async () => {
    const { notifications, reminder } = await launchAtReminder({ settings: QUIET_SETTINGS });

    await notifications.pressAction(reminder.id, 'snooze');

    expect(await listSnoozeTimes(notifications)).toEqual(['2027-03-02T07:00']);
  });

  it('stays at the end of quiet hours when the write of the plan fails', async () => {
    const { services, notifications, reminder } = await launchAtReminder({
      settings: QUIET_SETTINGS,
    });
    const { setMany } = services.storage;
    jest
      .spyOn(services.storage, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('Disk full'));
    await notifications.pressAction(reminder.id, 'snooze');

    await services.advanceTo(toInstant('2027-03-01T23:00'));
    await launchStore(services);

    expect(await listSnoozeTimes(notifications)).toEqual(['2027-03-02T07:00']);
  });

  it.each([
    ['its playtime is logged', logSessionAt('2027-03-01T18:00')],
    ['its slot is disabled', saveSlots([buildSlot('18:00', { enabled: false })])],
    ['its slot is removed', saveSlots([])],
    ['its cat is archived', setCatArchived('miso', true)],
    ['its cat is deleted', deleteCat('miso')],
    ['reminders are paused', changeSettings({ pausedUntil: '2027-03-05' })],
  ])('is cancelled when %s', async (_, thunk) => {
    const { notifications, store, reminder } = await launchAtReminder();
    await notifications.pressAction(reminder.id, 'snooze');

    await store.runThunk(thunk);

    expect(await listSnoozeTimes(notifications)).toEqual([]);
    expect(store.getData().snoozes).toEqual([]);
  });

  it.each([
    ['an earlier session is logged', logSessionAt('2027-03-01T09:00')],
    ['its slot moves to another time', saveSlots([buildSlot('19:00')])],
  ])('stays when %s', async (_, thunk) => {
    const { notifications, store, reminder } = await launchAtReminder();
    await notifications.pressAction(reminder.id, 'snooze');

    await store.runThunk(thunk);

    expect(await listSnoozeTimes(notifications)).toEqual(['2027-03-01T18:15']);
  });

  it('of a combined reminder stays for the cat that has not played', async () => {
    const { notifications, store, reminder } = await launchAtReminder({
      ...TWO_CAT_RECORDS,
      settings: { combineReminders: true },
    });
    await notifications.pressAction(reminder.id, 'snooze');

    await store.runThunk(logSessionAt('2027-03-01T18:00'));

    expect(await listPendingOfType(notifications, 'snooze')).toMatchObject([
      { targets: [{ catId: 'otto' }] },
    ]);
  });

  it('reports a failed write in a notification', async () => {
    const { services, notifications, reminder } = await launchAtReminder();
    services.storage.failNextWrite();

    await notifications.pressAction(reminder.id, 'snooze');

    expect(notifications.listDelivered().at(-1).title).toBe('That reminder wasn’t snoozed');
  });

  it('reports a refusal by the scheduler in a notification', async () => {
    const { notifications, reminder } = await launchAtReminder();
    notifications.setSchedulingFailure(true);

    await notifications.pressAction(reminder.id, 'snooze');

    expect(notifications.listDelivered().at(-1).title).toBe('That reminder wasn’t snoozed');
  });
});
