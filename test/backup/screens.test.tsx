import { screen } from '@testing-library/react-native';
import { omit } from 'es-toolkit';
import { exportArchive } from '../support/backupActions';
import { toInstant } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { launchApp, renderApp } from '../support/launchApp';
import { launchPhone, OTHER_DIARY, SAMPLE_DIARY } from '../support/sampleDiary';
import { pressButton, TAB_ROLE } from '../support/userActions';
import { rezipArchive } from './archiveEdits';

async function pickArchive({ documents }, archive = null) {
  documents.setNextArchive(archive ?? (await exportArchive(await launchPhone())));
  await pressButton('Restore from a backup');
}

async function launchWithUnreadableKey(key) {
  const services = await createTestServices(SAMPLE_DIARY);
  services.storage.values.set(key, '[{');
  await renderApp(services);
  return services;
}

function expectRestoredToday() {
  expect(screen.getByRole(TAB_ROLE, { name: 'Today', selected: true })).toBeOnTheScreen();
  expect(screen.getAllByText('Otto')).not.toHaveLength(0);
}

it('shows the age of the last backup in Settings', async () => {
  await launchApp({ settings: { lastBackupAt: toInstant('2027-02-26T23:30') } });

  await pressButton('Settings');

  expect(screen.getByRole('button', { name: 'Back up, 3 days ago' })).toBeOnTheScreen();
});

it('warns that a new backup omits an unreadable month', async () => {
  await launchWithUnreadableKey('sessions/2027-01');
  await pressButton('Settings');

  await pressButton('Back up, Not yet');

  expect(screen.getByText(/January 2027 couldn’t be read when/)).toBeOnTheScreen();
});

it('retries a failed backup', async () => {
  const { archiver } = await launchApp(SAMPLE_DIARY);
  jest.spyOn(archiver, 'zipDirectory').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Settings');
  await pressButton('Back up, Not yet');

  await pressButton('Try again');

  expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
});

it('summarizes the effect of a restore in its confirmation', async () => {
  const services = await launchApp(OTHER_DIARY);
  await pressButton('Settings');

  await pickArchive(services, await rezipArchive(files => omit(files, ['photos/miso.jpg'])));

  expect(screen.getByText('3 sessions · 2 photos')).toBeOnTheScreen();
  expect(screen.getByText('1 photo missing')).toBeOnTheScreen();
  expect(screen.getByText(/replaces the 1 cat, 1 session.*lose 1 session/)).toBeOnTheScreen();
});

it('reports that nothing has changed when the write of a restore fails', async () => {
  const services = await launchApp(OTHER_DIARY);
  await pressButton('Settings');
  await pickArchive(services);
  services.storage.failNextWrite();

  await pressButton('Replace and restore');

  expect(screen.getByText(/free space.*Nothing on this phone has changed/)).toBeOnTheScreen();
});

it('opens Today after a restore from Settings', async () => {
  const services = await launchApp(OTHER_DIARY);
  await pressButton('Settings');
  await pickArchive(services);

  await pressButton('Replace and restore');

  expectRestoredToday();
});

it('opens Today after a restore from the welcome screen', async () => {
  await pickArchive(await launchApp({ isFreshInstall: true }));

  await pressButton('Restore');

  expectRestoredToday();
});

it('opens Today after a restore from the unreadable-storage screen', async () => {
  await pickArchive(await launchWithUnreadableKey('cats'));

  await pressButton('Replace and restore');

  expectRestoredToday();
});

it('schedules the reminders after a restore on a fresh install', async () => {
  const services = await launchApp({ isFreshInstall: true });
  await pickArchive(services);

  await pressButton('Restore');

  expect(await services.notifications.listPending()).not.toHaveLength(0);
});
