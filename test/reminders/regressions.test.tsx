import { screen } from '@testing-library/react-native';
import { buildPrefs, buildSlot, listFireTimes, toInstant, TWO_CATS } from '../support/builders';
import {
  advanceClock,
  launchApp,
  pressNotificationAction,
  renderApp,
  restartApp,
  resumeApp,
  stopApp,
} from '../support/launchApp';
import { chooseDateOrTime, enterText, openTab, pressButton } from '../support/userActions';
import { listPendingTimes } from './reminderStore';

describe('reminder times', () => {
  it('keep their wall-clock time when daylight saving time starts', async () => {
    const services = await launchApp({ time: '2027-03-12T12:00', slots: [buildSlot('07:30')] });

    stopApp(services);
    await services.advanceTo(toInstant('2027-03-14T12:00'));

    expect(services.notifications.listDelivered()).toMatchObject([
      { fireAt: '2027-03-13T12:30:00.000Z' },
      { fireAt: '2027-03-14T11:30:00.000Z' },
    ]);
  });

  it('follow a new time zone on resume, with one reminder that day', async () => {
    const services = await launchApp({ time: '2027-03-22T08:00', slots: [buildSlot('18:00')] });

    services.device.setTimeZone('Europe/London');
    await resumeApp(services);
    stopApp(services);
    await services.advanceTo('2027-03-22T23:59Z');

    expect(services.notifications.listDelivered()).toMatchObject([
      { fireAt: '2027-03-22T18:00:00.000Z' },
    ]);
  });

  it('all move with an edited slot, nudges included, on the same weekdays', async () => {
    const { notifications } = await launchApp({
      slots: [buildSlot('07:30', { kind: 'morning', weekdays: [1, 2, 3, 4, 5] })],
      prefs: [buildPrefs({ earlyNudge: true })],
    });
    const expectedDays = ['02', '03', '04', '05', '08', '09', '10', '11', '12', '15'];

    await openTab('Cats');
    await pressButton(/^Miso/);
    await pressButton(/^Playtime schedule/);
    await chooseDateOrTime('Morning time', '08:00');
    await pressButton('Save');

    expect(await listPendingTimes(notifications)).toEqual(
      expectedDays.flatMap(day => [`2027-03-${day}T07:50`, `2027-03-${day}T08:00`]),
    );
  });
});

describe('a pressed reminder', () => {
  it.each([
    ['its own time after exactly 12 hours', '09:30', 'Yesterday', '21:30'],
    ['the current time after more than 12 hours', '09:31', 'Today', '09:31'],
  ])('prefills %s', async (_, pressTime, expectedDate, expectedTime) => {
    const services = await launchApp({ slots: [buildSlot('21:30')] });
    await advanceClock(services, `2027-03-02T${pressTime}`);

    await pressNotificationAction(services, 'log');

    expect(screen.getByLabelText(`Start date, ${expectedDate}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Start time, ${expectedTime}`)).toBeOnTheScreen();
  });
});

describe('a press that starts the app, a day after a dismissed reminder,', () => {
  async function launchFromTuesdayReminder() {
    const services = await launchApp({ slots: [buildSlot('18:00')] });
    stopApp(services);
    await services.advanceTo(toInstant('2027-03-02T18:20'));
    const [mondayReminder, tuesdayReminder] = services.notifications.listDelivered();
    await services.notifications.dismissNotification(mondayReminder.id);
    await services.notifications.pressAction(tuesdayReminder.id, 'log');
    await renderApp(services);
    return services;
  }

  it('opens the form for the pressed playtime', async () => {
    await launchFromTuesdayReminder();

    expect(screen.getByLabelText('Start date, Today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start time, 18:00')).toBeOnTheScreen();
  });

  it('opens only one form, which closes to Today', async () => {
    await launchFromTuesdayReminder();

    await pressButton('Close');

    expect(screen.getByText('Next playtime in')).toBeOnTheScreen();
  });

  it('does not reopen the form at the next launch', async () => {
    const services = await launchFromTuesdayReminder();

    await restartApp(services);

    expect(screen.getByText('Next playtime in')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Start time/)).toBeNull();
  });
});

describe('pending notifications', () => {
  it('are all restored at the next open after the system loses them', async () => {
    const services = await launchApp({ slots: [buildSlot('18:00')] });
    await advanceClock(services, '2027-03-01T18:00');
    await pressNotificationAction(services, 'snooze');
    const expectedPending = await services.notifications.listPending();

    services.notifications.losePending();
    await restartApp(services);

    expect(expectedPending).toHaveLength(15);
    expect(await services.notifications.listPending()).toEqual(expectedPending);
  });

  it('keep exactly one snooze through a restart and an edit of another cat', async () => {
    const services = await launchApp({
      cats: TWO_CATS,
      slots: [buildSlot('18:00')],
    });
    await advanceClock(services, '2027-03-01T18:00');
    await pressNotificationAction(services, 'snooze');

    await advanceClock(services, '2027-03-01T18:05');
    await restartApp(services);
    await openTab('Cats');
    await pressButton(/^Otto/);
    await pressButton('Edit Otto');
    await enterText('Name', 'Ottoline');
    await pressButton('Save');
    await advanceClock(services, '2027-03-01T23:00');

    expect(listFireTimes(services.notifications.listDelivered())).toEqual([
      '2027-03-01T18:00',
      '2027-03-01T18:15',
    ]);
  });
});

describe('a displayed reminder', () => {
  it('stays after a session for yesterday, until one is logged for today', async () => {
    const services = await launchApp({ slots: [buildSlot('18:00')] });
    await advanceClock(services, '2027-03-01T18:05');

    await pressButton('Log play');
    await chooseDateOrTime('Start date', '2027-02-28');
    await pressButton('Save');

    expect(await services.notifications.listDisplayed()).toHaveLength(1);

    await pressButton('Log play');
    await pressButton('Save');

    expect(await services.notifications.listDisplayed()).toEqual([]);
  });
});

describe('a permission that is changed in system settings', () => {
  async function resumeWithPermission(services, status) {
    services.notifications.setPermission(status);
    await resumeApp(services);
  }

  it('shows the banner on resume when it was revoked', async () => {
    const services = await launchApp({ slots: [buildSlot('18:00')] });

    await resumeWithPermission(services, 'denied');

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(await services.notifications.listPending()).toEqual([]);
  });

  it('clears the banner and schedules reminders on resume when it was granted again', async () => {
    const services = await launchApp({ slots: [buildSlot('18:00')] });
    await resumeWithPermission(services, 'denied');

    await resumeWithPermission(services, 'granted');

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(await services.notifications.listPending()).toHaveLength(14);
  });
});
