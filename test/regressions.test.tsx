import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildSession } from './support/builders';
import { createTestServices } from './support/createTestServices';
import {
  advanceClock,
  launchApp,
  renderApp,
  restartApp,
  resumeApp,
  runAndSettle,
} from './support/launchApp';
import { readStoredData } from './support/storedRecords';
import { chooseDateOrTime, enterText, openTab, pressButton } from './support/userActions';

const buildSessions = startTimes => startTimes.map(startTime => buildSession(startTime));

describe('days and streaks', () => {
  it('keep the local time at which sessions were logged after travel to London', async () => {
    const services = await launchApp({
      time: '2027-03-19T12:00',
      sessions: buildSessions(['2027-03-17T07:30', '2027-03-18T21:30', '2027-03-19T07:30']),
    });

    services.device.setTimeZone('Europe/London');
    await resumeApp(services);

    expect(screen.getByLabelText(/^Miso, .* streak 3 days$/)).toBeOnTheScreen();
    await openTab('Diary');
    expect(screen.getByLabelText(/^Miso, 10 min, Yesterday, 21:30/)).toBeOnTheScreen();
  });

  it('treat the 23-hour day of a clock change as yesterday just after midnight', async () => {
    await launchApp({
      time: '2027-03-15T00:30',
      sessions: buildSessions(['2027-03-13T09:00', '2027-03-14T10:00']),
    });

    expect(screen.getByLabelText(/^Miso, .* streak 2 days$/)).toBeOnTheScreen();
    await openTab('Diary');
    expect(screen.getByLabelText(/^Miso, 10 min, Yesterday, 10:00/)).toBeOnTheScreen();
  });

  it('reset today’s minutes and keep the streak at midnight, with no interaction', async () => {
    const services = await launchApp({
      time: '2027-03-03T23:59',
      sessions: [1, 2, 3].map(day => buildSession(`2027-03-0${day}T09:00`, { durationMin: 20 })),
    });
    expect(screen.getByLabelText(/^Miso, 20 of 20 minutes.* streak 3 days$/)).toBeOnTheScreen();

    await advanceClock(services, '2027-03-04T00:00');

    expect(screen.getByLabelText(/^Miso, 0 of 20 minutes.* streak 3 days$/)).toBeOnTheScreen();
  });
});

describe('Week Warrior', () => {
  it('is awarded once when a back-filled day completes a past week', async () => {
    const services = await launchApp({
      time: '2027-03-20T12:00',
      sessions: [1, 2, 3, 5, 6, 7].map(day => buildSession(`2027-03-0${day}T09:00`)),
    });

    await pressButton('Log play');
    await chooseDateOrTime('Start date', '2027-03-04');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Week Warrior/);
    await pressButton('Log play');
    await pressButton('Save');
    const { awards } = await readStoredData(services);
    expect(awards.filter(award => award.stickerKey === 'weekWarrior')).toHaveLength(1);
  });
});

describe('a photo', () => {
  it('still shows after its source is deleted and the documents directory moves', async () => {
    const services = await launchApp();
    const { files, images } = services;
    await pressButton('Log play');
    await pressButton('Add photo');
    await pressButton('Choose from library');
    await pressButton('Save');

    await files.deletePath(images.resizeCalls[0].sourcePath);
    files.moveDocumentsDirectory();
    await restartApp(services);
    await openTab('Diary');

    const existingUris = files.listTree(files.photoDirectory).map(files.getFileUri);
    expect(existingUris).toContain(screen.UNSAFE_getByType(Image).props.source.uri);
  });
});

describe('the diary search', () => {
  const note = 'Café, Мышка, didn’t stop';

  it.each([
    ['cafe', note],
    ['мышка', note],
    ["didn't", note],
    ['(', 'Nothing found'],
  ])('for "%s" shows "%s"', async (query, expectedText) => {
    await launchApp({ sessions: [buildSession('2027-03-01T09:00', { note })] });
    await openTab('Diary');

    await enterText('Search the diary', query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('slow storage', () => {
  it('keeps the launch screen instead of flashing "Add your first cat"', async () => {
    const services = await createTestServices();
    const keys = await services.storage.getAllKeys();
    let resolveKeys;
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockReturnValueOnce(new Promise(resolve => (resolveKeys = resolve)));

    await renderApp(services);

    expect(services.device.isLaunchScreenVisible()).toBe(true);
    expect(screen.queryByText('Add your first cat')).toBeNull();
    await runAndSettle(() => resolveKeys(keys));
    expect(services.device.isLaunchScreenVisible()).toBe(false);
    expect(screen.getByRole('radio', { name: 'Miso' })).toBeOnTheScreen();
  });
});
