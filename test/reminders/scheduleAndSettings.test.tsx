import { screen } from '@testing-library/react-native';
import { buildPrefs, buildSession, buildSlot, toInstant, TWO_CATS } from '../support/builders';
import { advanceClock, launchApp, pressNotificationAction } from '../support/launchApp';
import {
  chooseDateOrTime,
  chooseOption,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';
import { listPendingTimes, TWO_CAT_RECORDS } from './reminderStore';

describe('the Schedule screen', () => {
  async function openSchedule(catName) {
    await openTab('Cats');
    await pressButton(new RegExp(`^${catName}`));
    await pressButton(/^Playtime schedule/);
  }

  it('schedules a custom time on its chosen weekdays', async () => {
    const { notifications } = await launchApp();
    await openSchedule('Miso');

    await pressButton('Add a custom time');
    await chooseDateOrTime('Custom 1 time', '15:45');
    await pressControl('checkbox', 'Custom 1, Monday');
    await pressButton('Save');

    const [nearestTime] = await listPendingTimes(notifications);
    expect(nearestTime).toBe('2027-03-02T15:45');
  });

  it('cancels the reminders of a removed custom slot', async () => {
    const { notifications } = await launchApp({ slots: [buildSlot('15:45', { kind: 'custom' })] });
    await openSchedule('Miso');

    await pressButton('Remove Custom 1');
    await pressButton('Save');

    expect(await notifications.listPending()).toEqual([]);
  });

  it('does not save an enabled slot with no weekday', async () => {
    const { notifications } = await launchApp({ slots: [buildSlot('18:00', { weekdays: [1] })] });
    await openSchedule('Miso');

    await pressControl('checkbox', 'After work, Monday');
    await pressButton('Save');

    expect(screen.getByText(/^Pick at least one day/)).toBeOnTheScreen();
    expect(await notifications.listPending()).toHaveLength(2);
  });

  it('says when a slot is in quiet hours', async () => {
    await launchApp({ slots: [buildSlot('18:00')], settings: { quietEnabled: true } });
    await openSchedule('Miso');

    await chooseDateOrTime('After work time', '22:00');

    expect(screen.getByText(/in your quiet hours/)).toBeOnTheScreen();
  });

  it('plays a chosen sound through a sample notification', async () => {
    const { notifications } = await launchApp();
    await openSchedule('Miso');

    await pressControl('radio', 'Bell');

    expect(notifications.listDelivered()).toMatchObject([{ sound: 'bell' }]);
  });

  it('copies the schedule of another cat', async () => {
    const services = await launchApp({
      cats: TWO_CATS,
      slots: [buildSlot('17:15')],
      prefs: [buildPrefs({ sound: 'purr' })],
    });
    await openSchedule('Otto');

    await pressButton('Copy another cat’s schedule');
    await pressButton('Copy from Miso, 17:15');
    await pressButton('Save');
    await advanceClock(services, '2027-03-01T17:15');

    expect(services.notifications.listDelivered()).toMatchObject([
      { title: 'Time to play with Miso' },
      { title: 'Time to play with Otto', fireAt: toInstant('2027-03-01T17:15'), sound: 'purr' },
    ]);
  });
});

describe('the reminder settings', () => {
  async function launchAtSettings(options = {}) {
    const services = await launchApp({ slots: [buildSlot('18:00')], ...options });
    await pressButton('Settings');
    return services;
  }

  it('reject quiet hours that start and end at the same time', async () => {
    await launchAtSettings({ settings: { quietEnabled: true } });

    await chooseDateOrTime('Quiet until', '22:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/start and end at the same time/);
    expect(screen.getByLabelText('Quiet until, 07:00')).toBeOnTheScreen();
  });

  it('apply the chosen snooze length', async () => {
    const services = await launchAtSettings();

    await chooseOption('Snooze for', '10 min');
    await advanceClock(services, '2027-03-01T18:00');
    await pressNotificationAction(services, 'snooze');

    expect(await listPendingTimes(services.notifications)).toContain('2027-03-01T18:10');
  });

  it('restore a skipped reminder when "Skip after play" is turned off', async () => {
    const { notifications } = await launchAtSettings({
      time: '2027-03-01T17:45',
      sessions: [buildSession('2027-03-01T17:30')],
    });

    await pressControl('switch', /^Skip after play/);

    expect(await listPendingTimes(notifications)).toContain('2027-03-01T18:00');
  });

  it('combine cats into one reminder whose "Log it" preselects them', async () => {
    const services = await launchAtSettings(TWO_CAT_RECORDS);

    await pressControl('switch', /^Combine reminders/);
    await advanceClock(services, '2027-03-01T18:00');
    await pressNotificationAction(services, 'log');

    expect(services.notifications.listDelivered()).toMatchObject([
      { title: 'Time to play with Miso and Otto' },
    ]);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('pause reminders until the chosen date', async () => {
    const { notifications } = await launchAtSettings();

    await chooseDateOrTime('Pause until', '2027-03-10');

    const [nearestTime] = await listPendingTimes(notifications);
    expect(nearestTime).toBe('2027-03-10T18:00');
  });

  it('end a pause early', async () => {
    const { notifications } = await launchAtSettings({ settings: { pausedUntil: '2027-03-10' } });

    await pressButton('Resume now');

    expect(await listPendingTimes(notifications)).toContain('2027-03-01T18:00');
  });
});
