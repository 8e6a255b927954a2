import { listAllSessions } from '../../src/domain/sessionQueries';
import { deleteCat } from '../../src/redux/thunks/cats';
import { deleteSession } from '../../src/redux/thunks/sessionDeletion';
import { buildSession, toInstant } from '../support/builders';
import { launchStore } from '../support/launchStore';
import { launchAtReminder, logSessionAt, TWO_CAT_RECORDS } from './reminderStore';

const COMBINED_RECORDS = { ...TWO_CAT_RECORDS, settings: { combineReminders: true } };

const listSessions = store => listAllSessions(store.getData().sessionsByMonth);
const listSessionCatIds = store =>
  listSessions(store)
    .map(({ catId }) => catId)
    .sort();

describe('one-tap logging', () => {
  it('saves the usual duration and toy at the time of the reminder', async () => {
    const { services, notifications, store, reminder } = await launchAtReminder({
      sessions: [
        buildSession('2027-02-28T09:00', {
          durationMin: 25,
          toy: 'laser',
          mood: 'meh',
          note: 'Sleepy',
        }),
      ],
    });
    await services.advanceTo(toInstant('2027-03-01T18:30'));

    await notifications.pressAction(reminder.id, 'quickLog');

    expect(listSessions(store)[0]).toMatchObject({
      catId: 'miso',
      localStartAt: '2027-03-01T18:00',
      durationMin: 25,
      toy: 'laser',
      mood: 'happy',
      note: '',
      fromReminderSlotId: 'miso-afterWork',
    });
  });

  it('saves the duration that the action names after the usual one has changed', async () => {
    const session = buildSession('2027-02-28T09:00', { durationMin: 25 });
    const { notifications, store, reminder } = await launchAtReminder({ sessions: [session] });
    await store.runThunk(deleteSession(session.id));

    await notifications.pressAction(reminder.id, 'quickLog');

    expect(listSessions(store)).toMatchObject([{ durationMin: 25 }]);
  });

  it('uses the current time after 12 hours, also in a process that gets no clock tick', async () => {
    const { services, notifications, store, reminder } = await launchAtReminder();
    services.clock.clearListeners();
    services.clock.setTime(toInstant('2027-03-02T09:00'));

    await notifications.pressAction(reminder.id, 'quickLog');

    expect(listSessions(store)).toMatchObject([{ localStartAt: '2027-03-02T09:00' }]);
  });

  it('saves once when the event repeats in a new process', async () => {
    const { services, notifications, reminder } = await launchAtReminder();
    await notifications.pressAction(reminder.id, 'quickLog');
    services.stopProcess();
    notifications.updateState({ displayed: [reminder] });

    await notifications.pressAction(reminder.id, 'quickLog');
    const store = await launchStore(services);

    expect(listSessions(store)).toHaveLength(1);
  });

  it('saves one session for each cat of a combined reminder', async () => {
    const { notifications, store, reminder } = await launchAtReminder(COMBINED_RECORDS);

    await notifications.pressAction(reminder.id, 'quickLog');

    expect(listSessionCatIds(store)).toEqual(['miso', 'otto']);
  });

  it('omits a cat of a combined reminder whose playtime is already logged', async () => {
    const { notifications, store, reminder } = await launchAtReminder(COMBINED_RECORDS);
    await store.runThunk(logSessionAt('2027-03-01T18:00'));

    await notifications.pressAction(reminder.id, 'quickLog');

    expect(listSessionCatIds(store)).toEqual(['miso', 'otto']);
  });

  it('saves a second session when the reminder fired despite recent play', async () => {
    const { notifications, store, reminder } = await launchAtReminder({
      time: '2027-03-01T17:45',
      sessions: [buildSession('2027-03-01T17:30')],
      settings: { skipAfterRecentPlay: false },
    });

    await notifications.pressAction(reminder.id, 'quickLog');

    expect(listSessions(store)).toHaveLength(2);
  });

  it('saves nothing for a deleted cat', async () => {
    const { notifications, store, reminder } = await launchAtReminder();
    await store.runThunk(deleteCat('miso'));

    await notifications.pressAction(reminder.id, 'quickLog');

    expect(listSessions(store)).toEqual([]);
  });

  it('reports a failed write in a notification', async () => {
    const { services, notifications, store, reminder } = await launchAtReminder();
    services.storage.failNextWrite();

    await notifications.pressAction(reminder.id, 'quickLog');

    expect(notifications.listDelivered().at(-1).title).toBe('That session wasn’t saved');
    expect(listSessions(store)).toEqual([]);
  });
});
