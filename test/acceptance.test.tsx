import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { isReminder } from '../dev/fakes/createFakeScheduler';
import { buildCat, buildSession, buildSlot, listFireTimes, toInstant } from './support/builders';
import { advanceClock, launchApp, pressNotificationAction } from './support/launchApp';
import {
  chooseDateOrTime,
  chooseOption,
  enterText,
  openTab,
  pressButton,
  pressControl,
} from './support/userActions';

describe('acceptance checks', () => {
  it('1. a fresh install prompts for the first cat, with an empty diary and stats', async () => {
    await launchApp({ isFreshInstall: true });

    await pressButton('Skip');

    expect(screen.getByRole('button', { name: 'Add your first cat' })).toBeOnTheScreen();
    await openTab('Diary');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    await openTab('Stats');
    expect(screen.getByText('No play to chart yet')).toBeOnTheScreen();
  });

  it('2. an added cat appears in the Today chips with streak 0', async () => {
    await launchApp({ cats: [] });

    await pressButton('Add your first cat');
    await enterText('Name', 'Miso');
    await chooseOption('Coat', 'Tortie');
    await chooseOption('Energy', 'Chaos');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Miso' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Miso, .* streak 0 days$/)).toBeOnTheScreen();
    await openTab('Cats');
    expect(screen.getByText('Tortie · Chaos')).toBeOnTheScreen();
  });

  it('3. a weekday morning slot nudges at 07:20 and purrs at 07:30 on Monday', async () => {
    const services = await launchApp({ time: '2027-02-26T12:00' });

    await pressButton('Choose playtimes');
    await pressControl('switch', 'Morning reminder');
    await pressControl('checkbox', 'Morning, Saturday');
    await pressControl('checkbox', 'Morning, Sunday');
    await pressControl('radio', 'Purr');
    await pressControl('switch', 'Early nudge');
    await pressControl('radio', '10 min');
    await pressButton('Save');
    await advanceClock(services, '2027-03-01T07:30');

    expect(services.notifications.listDelivered().filter(isReminder)).toMatchObject([
      { type: 'early', fireAt: toInstant('2027-03-01T07:20') },
      { type: 'main', fireAt: toInstant('2027-03-01T07:30'), sound: 'purr' },
    ]);
  });

  it('4. quiet hours from 21:00 to 07:00 suppress a 21:30 slot', async () => {
    const services = await launchApp({
      slots: [buildSlot('18:00'), buildSlot('21:30', { kind: 'preBed' })],
    });

    await pressButton('Settings');
    await pressControl('switch', 'Quiet hours');
    await chooseDateOrTime('Quiet from', '21:00');
    await advanceClock(services, '2027-03-02T08:00');

    expect(listFireTimes(services.notifications.listDelivered())).toEqual(['2027-03-01T18:00']);
  });

  it('5. a snooze fires 15 minutes later and the next day keeps its time', async () => {
    const services = await launchApp({ slots: [buildSlot('18:00')] });
    await advanceClock(services, '2027-03-01T18:00');

    await pressNotificationAction(services, 'snooze');
    await advanceClock(services, '2027-03-02T19:00');

    expect(listFireTimes(services.notifications.listDelivered())).toEqual([
      '2027-03-01T18:00',
      '2027-03-01T18:15',
      '2027-03-02T18:00',
    ]);
  });

  it('6. "Log it" opens the form with the cat and time of the reminder', async () => {
    const services = await launchApp({
      cats: [buildCat('Otto'), buildCat('Miso')],
      slots: [buildSlot('18:00'), buildSlot('20:00', { catId: 'otto' })],
    });
    await advanceClock(services, '2027-03-01T18:20');

    await pressNotificationAction(services, 'log');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Miso');
    expect(screen.getByLabelText('Start time, 18:00')).toBeOnTheScreen();
  });

  it('7. a duration of 0 blocks the save and shows an error', async () => {
    const { storage } = await launchApp();

    await pressButton('Log play');
    await enterText('Duration in minutes', '0');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 180 minutes.');
    expect(storage.values.has('sessions/2027-03')).toBe(false);
  });

  it('8. play on Monday, Tuesday and Thursday shows a streak of 1 on Thursday', async () => {
    const startTimes = ['2027-03-01T09:00', '2027-03-02T09:00', '2027-03-04T09:00'];

    await launchApp({
      time: '2027-03-04T12:00',
      sessions: startTimes.map(startTime => buildSession(startTime)),
    });

    expect(screen.getByLabelText(/^Miso, .* streak 1 day$/)).toBeOnTheScreen();
  });

  it('9. a first session at 23:10 awards First Pounce and Night Owl', async () => {
    await launchApp({ time: '2027-03-01T23:10' });

    await pressButton('Log play');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/First Pounce.*Night Owl/);
    await openTab('Stickers');
    expect(screen.getByText('2 of 5 earned')).toBeOnTheScreen();
  });

  it('10. stats show the weekly totals and name the cat with fewer minutes', async () => {
    await launchApp({
      cats: [buildCat('A'), buildCat('B')],
      sessions: [
        buildSession('2027-03-01T09:00', { catId: 'a', durationMin: 60 }),
        buildSession('2027-03-01T10:00', { catId: 'b', durationMin: 10 }),
      ],
    });

    await openTab('Stats');

    expect(screen.getByText('B could use more attention')).toBeOnTheScreen();
    expect(screen.getByLabelText('A: 60 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('B: 10 min')).toBeOnTheScreen();
  });

  it('11. a search for "feather" lists only sessions with that toy or word', async () => {
    await launchApp({
      sessions: [
        buildSession('2027-03-01T10:00', { toy: 'feather' }),
        buildSession('2027-03-01T09:00', { toy: 'ball', note: 'Stole a feather' }),
        buildSession('2027-03-01T08:00', { toy: 'laser', note: 'Chased the dot' }),
      ],
    });

    await openTab('Diary');
    await enterText('Search the diary', 'feather');

    expect(screen.getByText('10:00 · Feather · Happy')).toBeOnTheScreen();
    expect(screen.getByText('Stole a feather')).toBeOnTheScreen();
    expect(screen.queryByText('Chased the dot')).toBeNull();
  });

  it('12. exporting the last 7 days shares a PDF that lists those sessions', async () => {
    const { documents } = await launchApp({
      time: '2027-03-07T12:00',
      sessions: [
        buildSession('2027-02-28T23:59', { note: 'Note from seven days ago' }),
        buildSession('2027-03-01T00:00', { note: 'Note from six days ago' }),
        buildSession('2027-03-07T09:00', { note: 'Note from today' }),
      ],
    });

    await openTab('Diary');
    await pressButton('Export journal');
    await pressControl('radio', 'Last 7 days');
    await pressButton('Share PDF');

    const [{ mimeType, bytes }] = documents.sharedFiles;
    expect(mimeType).toBe('application/pdf');
    expect(strFromU8(bytes).match(/Note from [a-z ]+/g)).toEqual([
      'Note from six days ago',
      'Note from today',
    ]);
  });
});
