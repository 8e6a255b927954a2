import { screen } from '@testing-library/react-native';
import { ACCENT_COLORS } from '../../src/constants/palette';
import { buildCat, buildSession, buildSlot } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { advanceClock, launchApp, renderApp, restartApp } from '../support/launchApp';
import { listFileNames, readStoredData, readStoredSessions } from '../support/storedRecords';
import {
  chooseOption,
  enterText,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';

const RECORDS = {
  cats: [buildCat('Miso', { photoUri: 'miso.jpg' }), buildCat('Otto')],
  slots: [buildSlot('18:00')],
  sessions: [buildSession('2027-03-01T09:00', { photoUri: 'play.jpg' })],
};

async function launchCatForm() {
  const services = await launchApp(RECORDS);
  await pressButton(/^Miso, 10 of 20 minutes/);
  await pressButton('Edit Miso');
  return services;
}

async function deleteAllData() {
  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

describe('a launch', () => {
  it('shows onboarding only once', async () => {
    const services = await launchApp({ isFreshInstall: true });
    await pressButton('Skip');

    await restartApp(services);

    expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
  });

  it('offers a retry after a failed read, which opens the stored data', async () => {
    const services = await createTestServices(RECORDS);
    services.storage.failNextRead();

    await renderApp(services);

    expect(services.device.isLaunchScreenVisible()).toBe(false);
    await pressButton('Try again');
    expect(screen.getByLabelText(/^Miso, 10 of 20 minutes/)).toBeOnTheScreen();
  });
});

describe('the cat form', () => {
  it('requires a name', async () => {
    const services = await launchApp({ cats: [] });
    await pressButton('Add your first cat');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your cat’s name.');
    expect((await readStoredData(services)).cats).toEqual([]);
  });

  it('rejects the name of another cat in any case', async () => {
    await launchApp();
    await openTab('Cats');
    await pressButton('Add a cat');

    await enterText('Name', ' miso');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have a cat with that name.');
  });

  it('changes the name and daily goal that Today shows', async () => {
    const services = await launchCatForm();

    await enterText('Name', ' Mochi ');
    await chooseOption('Daily goal', '30 min');
    await pressButton('Save');
    await restartApp(services);

    expect(screen.getByLabelText(/^Mochi, 10 of 30 minutes today/)).toBeOnTheScreen();
  });

  it('keeps only the stored photo when its replacement is discarded', async () => {
    const services = await launchCatForm();
    await pressButton('Change photo');
    await pressButton('Take a photo');

    await pressButton('Back');
    await pressButton('Discard');

    expect(listFileNames(services)).toEqual(['miso.jpg', 'play.jpg']);
  });

  it('counts the affected records in the delete confirmation', async () => {
    await launchCatForm();

    await pressButton('Delete Miso');

    expect(screen.getByText(/erases 1 session, 2 photos/)).toBeOnTheScreen();
  });

  it('removes the sessions of a deleted cat from the diary', async () => {
    await launchCatForm();

    await pressButton('Delete Miso');
    await pressButton('Delete');
    await openTab('Diary');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('offers to archive instead, which removes the cat from Today and keeps its diary', async () => {
    await launchCatForm();

    await pressButton('Delete Miso');
    await pressButton('Archive instead');

    expect(screen.queryByRole('radio', { name: 'Miso' })).toBeNull();
    await openTab('Diary');
    expect(screen.getByText('Miso · 10 min')).toBeOnTheScreen();
  });
});

describe('an archived cat', () => {
  const cats = [buildCat('Miso', { archived: true }), buildCat('Otto')];

  it('is not offered in the log form', async () => {
    await launchApp({ cats });

    await pressButton('Log play');

    expect(screen.getByText('Otto')).toBeOnTheScreen();
    expect(screen.queryByText('Miso')).toBeNull();
  });

  it('returns to Today when it is unarchived', async () => {
    await launchApp({ cats });
    await openTab('Cats');
    await pressButton(/^Miso/);

    await pressButton('Unarchive');
    await pressButton('Back');
    await openTab('Today');

    expect(screen.getByRole('radio', { name: 'Miso' })).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  it('keeps the chosen mode and accent after a restart', async () => {
    const services = await launchApp();
    await pressButton('Settings');

    await chooseOption('Theme', 'Dark');
    await pressControl('radio', 'Violet');
    await restartApp(services);

    expect(services.device.getAppearance()).toBe('dark');
    expect(screen.getByRole('button', { name: 'Log play' })).toHaveStyle({
      backgroundColor: ACCENT_COLORS.violet.dark.action,
    });
  });
});

describe('"Delete all data"', () => {
  it('removes records, files and notifications, then shows onboarding', async () => {
    const services = await launchApp(RECORDS);
    const { files, images, notifications } = services;
    files.putFile(`${files.temporaryDirectory}/journal.pdf`, new Uint8Array(1));
    await advanceClock(services, '2027-03-01T18:00');

    await deleteAllData();

    expect(screen.getByText('Get started')).toBeOnTheScreen();
    expect(await readStoredData(services)).toMatchObject({ cats: [], slots: [], plan: [] });
    expect(await readStoredSessions(services)).toEqual([]);
    expect(listFileNames(services)).toEqual([]);
    expect(images.cacheClearCount).toBe(1);
    expect(notifications.getState()).toMatchObject({ pending: [], displayed: [] });
  });

  it('reports a failure and keeps the data', async () => {
    const services = await launchApp(RECORDS);
    services.storage.failNextWrite();

    await deleteAllData();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t delete your data/);
    expect(await readStoredSessions(services)).toEqual(RECORDS.sessions);
    expect(listFileNames(services)).toEqual(['miso.jpg', 'play.jpg']);
  });
});
