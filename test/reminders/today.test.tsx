import { screen } from '@testing-library/react-native';
import { deleteCat } from '../../src/redux/thunks/cats';
import { setAppState } from '../nativeModules/appState';
import { buildPrefs, buildSession, buildSlot, TWO_CATS } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import {
  advanceClock,
  launchApp,
  pressNotificationAction,
  renderApp,
  restartApp,
  runAndSettle,
} from '../support/launchApp';
import { pressButton, pressControl } from '../support/userActions';
import { launchAtReminder, listPendingTimes, TWO_CAT_RECORDS } from './reminderStore';

const slots = [buildSlot('18:00')];

describe('the countdown', () => {
  it('runs to the next reminder, not to its nudge', async () => {
    const services = await launchApp({ slots, prefs: [buildPrefs({ earlyNudge: true })] });

    await advanceClock(services, '2027-03-01T16:36');

    expect(screen.getByText('1h 24m')).toBeOnTheScreen();
    expect(screen.getByText('After work · 18:00')).toBeOnTheScreen();
  });

  it('is absent for a selected cat with no reminders', async () => {
    await launchApp({ cats: TWO_CATS, slots });

    await pressControl('radio', 'Otto');

    expect(screen.getByText('No reminders set')).toBeOnTheScreen();
  });

  it('runs to a snooze', async () => {
    const services = await launchApp({ slots });
    await advanceClock(services, '2027-03-01T18:00');

    await pressNotificationAction(services, 'snooze');

    expect(screen.getByText('Snoozed · 18:15')).toBeOnTheScreen();
  });

  it('ignores a reminder and nudge that recent play skips', async () => {
    const services = await launchApp({
      time: '2027-03-01T17:30',
      slots,
      prefs: [buildPrefs({ earlyNudge: true })],
    });

    await pressButton('Log play');
    await pressButton('Save');

    const [nearestTime] = await listPendingTimes(services.notifications);
    expect(nearestTime).toBe('2027-03-02T17:50');
    expect(screen.getByText('Tomorrow · 18:00')).toBeOnTheScreen();
  });
});

describe('a banner', () => {
  it('ends a pause', async () => {
    await launchApp({ slots, settings: { pausedUntil: '2027-03-10' } });

    await pressButton('Resume');

    expect(screen.queryByText('Reminders are paused')).toBeNull();
    expect(screen.getByText('After work · 18:00')).toBeOnTheScreen();
  });

  it('retries after a scheduling failure', async () => {
    const services = await createTestServices({ slots });
    services.notifications.setSchedulingFailure(true);
    await renderApp(services);
    services.notifications.setSchedulingFailure(false);

    await pressButton('Retry');

    expect(screen.queryByText('Couldn’t set reminders')).toBeNull();
    expect(await services.notifications.listPending()).toHaveLength(14);
  });
});

describe('an unanswered playtime', () => {
  it('opens the form at its time', async () => {
    await launchApp({ time: '2027-03-01T20:00', slots });

    await pressButton('Did you play at 18:00?, Log it for Miso');

    expect(screen.getByLabelText('Start time, 18:00')).toBeOnTheScreen();
  });

  it('makes "Log play" preselect its cat while it is recent', async () => {
    await launchApp({
      time: '2027-03-01T17:05',
      cats: TWO_CATS,
      slots: [buildSlot('18:00'), buildSlot('17:00', { catId: 'otto' })],
    });

    await pressButton('Log play');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Otto');
  });

  it('is no longer offered once it is logged', async () => {
    await launchApp({ time: '2027-03-01T20:00', slots });

    await pressButton(/^Did you play/);
    await pressButton('Save');

    expect(screen.getByLabelText(/^Miso, 10 of 20 minutes today/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Did you play/)).toBeNull();
  });
});

describe('"Log it"', () => {
  it('and Save log the usual session in two taps', async () => {
    const services = await launchApp({
      slots,
      sessions: [buildSession('2027-02-28T09:00', { durationMin: 15 })],
    });
    await advanceClock(services, '2027-03-01T18:20');

    await pressNotificationAction(services, 'log');
    await pressButton('Save');

    expect(screen.getByLabelText(/^Miso, 15 of 20 minutes today, 1 session/)).toBeOnTheScreen();
  });

  it('closes an open dialog', async () => {
    const services = await launchApp({ slots: [buildSlot('18:00')] });
    await pressButton('Settings');
    await pressButton('Delete all data');
    await advanceClock(services, '2027-03-01T18:00');

    await pressNotificationAction(services, 'log');

    expect(screen.queryByText('Delete all data?', { includeHiddenElements: true })).toBeNull();
  });

  it('opens Today for a deleted cat', async () => {
    const { services, store } = await launchAtReminder(TWO_CAT_RECORDS);
    await store.runThunk(deleteCat('otto'));
    services.stopProcess();
    await renderApp(services);
    await pressButton('Settings');

    await pressNotificationAction(services, 'log');

    expect(screen.getByText('Next playtime in')).toBeOnTheScreen();
  });
});

describe('a sticker from one-tap logging', () => {
  it('is shown once, at the next launch', async () => {
    const { services, reminder } = await launchAtReminder();
    await services.notifications.pressAction(reminder.id, 'quickLog');
    services.stopProcess();

    await renderApp(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/First Pounce/);

    await restartApp(services);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('waits until a backgrounded app is opened', async () => {
    const services = await launchApp({ slots });
    await runAndSettle(() => setAppState('background'));
    await advanceClock(services, '2027-03-01T18:00');

    await pressNotificationAction(services, 'quickLog');

    expect(screen.queryByRole('alert')).toBeNull();

    await runAndSettle(() => setAppState('active'));

    expect(screen.getByRole('alert')).toHaveTextContent(/First Pounce/);
  });
});
