import { noop } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { createBackupFile, shareBackupFile } from '../../src/redux/thunks/backup';
import { changeSettings } from '../../src/redux/thunks/settings';
import { getPhotoPath } from '../../src/storage/photoFiles';
import { exportArchive, stageArchive } from '../support/backupActions';
import { buildSession, DEFAULT_TIME, toInstant } from '../support/builders';
import { launchPhone, SAMPLE_DIARY } from '../support/sampleDiary';

it('archives one JSON file and every photo', async () => {
  const archive = await exportArchive(await launchPhone());

  expect(Object.keys(unzipSync(archive)).sort()).toEqual([
    'photos/february.jpg',
    'photos/january.jpg',
    'photos/miso.jpg',
    'pouncebook.json',
  ]);
});

it('shares a zip named after the local date', async () => {
  const phone = await launchPhone({ time: '2027-03-01T23:30' });

  await exportArchive(phone);

  expect(phone.services.documents.sharedFiles).toMatchObject([
    {
      path: expect.stringMatching(/\/pouncebook-backup-2027-03-01\.zip$/),
      mimeType: 'application/zip',
    },
  ]);
});

it('sets lastBackupAt when the backup is shared', async () => {
  const phone = await launchPhone();

  await exportArchive(phone);

  expect(phone.store.getData().settings.lastBackupAt).toBe(toInstant(DEFAULT_TIME));
});

it('leaves lastBackupAt unchanged when the share is cancelled', async () => {
  const phone = await launchPhone();
  phone.services.documents.setNextShareResult('cancelled');

  await exportArchive(phone);

  expect(phone.store.getData().settings.lastBackupAt).toBeNull();
});

it('runs other commands while the share sheet is open', async () => {
  const { services, store } = await launchPhone();
  jest.spyOn(services.documents, 'shareFile').mockReturnValue(new Promise(noop));
  store.dispatch(shareBackupFile(await store.runThunk(createBackupFile(noop))));

  await store.runThunk(changeSettings({ accent: 'pink' }));

  expect(store.getData().settings.accent).toBe('pink');
});

it('reports monotonic progress that ends at 1', async () => {
  const { store } = await launchPhone();
  const fractions = [];

  await store.runThunk(createBackupFile(fraction => fractions.push(fraction)));

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it('counts a photo whose file is deleted as missing', async () => {
  const { services, store } = await launchPhone();
  await services.files.deletePath(getPhotoPath(services.files, 'miso.jpg'));

  const file = await store.runThunk(createBackupFile(noop));

  expect(file).toMatchObject({ photoCount: 2, missingPhotoCount: 1 });
});

it('records an unreadable month in the backup', async () => {
  const phone = await launchPhone(SAMPLE_DIARY, { 'sessions/2027-01': '[{"id":' });

  const { backup } = await stageArchive(phone, await exportArchive(phone));

  expect(backup.unreadableMonths).toEqual(['2027-01']);
});

it('rejects a backup with a record that a restore would reject', async () => {
  const { store } = await launchPhone({
    sessions: [buildSession('2027-01-10T18:00', { catId: 'unknown' })],
  });

  await expect(store.runThunk(createBackupFile(noop))).rejects.toThrow('missingCat');
});

it('rejects a backup that exceeds the size limit of a restore', async () => {
  const { services, store } = await launchPhone();
  jest
    .spyOn(services.archiver, 'listEntries')
    .mockResolvedValue([{ path: 'pouncebook.json', uncompressedBytes: 100_000_001 }]);

  await expect(store.runThunk(createBackupFile(noop))).rejects.toThrow('jsonTooLarge');
});
