import { noop, omit, uniq } from 'es-toolkit';
import { waitForCommands } from '../../src/redux/commands';
import { startStore } from '../../src/redux/startStore';
import { cancelRestore, pickBackupFile } from '../../src/redux/thunks/restore';
import { deleteSession } from '../../src/redux/thunks/sessionDeletion';
import { changeSettings } from '../../src/redux/thunks/settings';
import { startPlayTimer } from '../../src/redux/thunks/timer';
import { listReferencedPhotoUris } from '../../src/storage/photoFiles';
import { exportArchive, restoreArchive, stageArchive } from '../support/backupActions';
import { createTestServices } from '../support/createTestServices';
import { launchStore } from '../support/launchStore';
import { launchPhone, OTHER_DIARY } from '../support/sampleDiary';
import { listPhotoFiles, readDiary } from '../support/storedRecords';
import { editBackup, rezipArchive } from './archiveEdits';

let archive;
let backedUpDiary;

beforeAll(async () => {
  const phone = await launchPhone();
  archive = await exportArchive(phone);
  backedUpDiary = readDiary(phone);
});

it('loads the backup and none of the previous months after a restart', async () => {
  const phone = await launchPhone(OTHER_DIARY);

  await restoreArchive(phone, archive);
  phone.store = await launchStore(phone.services);

  expect(readDiary(phone)).toEqual(backedUpDiary);
});

it('leaves no file other than the restored photos', async () => {
  const phone = await launchPhone(OTHER_DIARY);

  await restoreArchive(phone, archive);

  expect(listPhotoFiles(phone.services)).toEqual(listReferencedPhotoUris(phone.store.getData()));
  expect(phone.services.files.contents.size).toBe(3);
});

it('deletes the photo of a pending undo', async () => {
  const phone = await launchPhone(OTHER_DIARY);
  await phone.store.runThunk(deleteSession('fig-play'));

  await restoreArchive(phone, archive);

  expect(listPhotoFiles(phone.services)).not.toContain('january.jpg');
});

it('rebuilds the reminders for the restored cats', async () => {
  const phone = await launchPhone(OTHER_DIARY);

  await restoreArchive(phone, archive);

  const pending = await phone.services.notifications.listPending();
  expect(uniq(pending.map(({ targets }) => targets[0].catId))).toEqual(['miso']);
});

it('does not cancel a reminder that the backup also plans', async () => {
  const phone = await launchPhone();
  const cancel = jest.spyOn(phone.services.notifications, 'cancel');
  const cancelAll = jest.spyOn(phone.services.notifications, 'cancelAll');

  await restoreArchive(phone, archive);

  expect(cancel).not.toHaveBeenCalled();
  expect(cancelAll).not.toHaveBeenCalled();
});

it('completes onboarding on a fresh install without restoring the notification permission', async () => {
  const phone = await launchPhone({ isFreshInstall: true });

  await restoreArchive(phone, archive);

  expect(phone.store.getData().settings).toMatchObject({
    onboardingCompleted: true,
    notificationsRequested: false,
    notificationsGranted: false,
  });
});

it('discards a running timer', async () => {
  const phone = await launchPhone(OTHER_DIARY);
  await phone.store.runThunk(startPlayTimer('fig'));

  await restoreArchive(phone, archive);

  expect((await launchStore(phone.services)).getData().timer).toBeNull();
});

it('counts a missing photo before the restore', async () => {
  const editedArchive = await rezipArchive(files => omit(files, ['photos/january.jpg']));

  const extractedBackup = await stageArchive(await launchPhone(), editedArchive);

  expect(extractedBackup).toMatchObject({ photoCount: 2, missingPhotoCount: 1 });
});

it('restores a session without its missing photo', async () => {
  const phone = await launchPhone(OTHER_DIARY);

  await restoreArchive(phone, await rezipArchive(files => omit(files, ['photos/january.jpg'])));

  expect(readDiary(phone).sessions.at(-1)).toMatchObject({ id: 'january', photo: null });
});

it('copies a photo once for each record that refers to it', async () => {
  const phone = await launchPhone(OTHER_DIARY);

  await restoreArchive(phone, await editBackup(({ cats }) => (cats[1].photoUri = 'miso.jpg')));

  expect(listPhotoFiles(phone.services)).toHaveLength(4);
});

it('leaves no staged file when the confirmation is cancelled', async () => {
  const phone = await launchPhone(OTHER_DIARY);
  const previousFiles = new Map(phone.services.files.contents);
  await stageArchive(phone, archive);

  await phone.store.runThunk(cancelRestore());

  expect(phone.services.files.contents).toEqual(previousFiles);
});

it('runs other commands while the picker is open', async () => {
  const { services, store } = await launchPhone();
  jest.spyOn(services.documents, 'pickArchive').mockReturnValue(new Promise(noop));
  store.dispatch(pickBackupFile());

  await store.runThunk(changeSettings({ accent: 'pink' }));

  expect(store.getData().settings.accent).toBe('pink');
});

it('keeps a file that is picked before the startup cleanup has finished', async () => {
  const services = await createTestServices();
  services.documents.setNextArchive(archive);
  const store = startStore(services);

  const archivePath = await store.dispatch(pickBackupFile());
  await store.dispatch(waitForCommands());

  expect(await services.files.hasFile(archivePath)).toBe(true);
});

describe.each([
  ['an unreadable month', 'sessions/2026-01', '[{"note":"Cut sho'],
  ['unreadable cats', 'cats', '[{"name":"Fi'],
  ['storage of a newer version', 'schemaVersion', '2'],
])('restoring over %s', (_, key, value) => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone(OTHER_DIARY, { [key]: value });
    await restoreArchive(phone, archive);
    phone.store = await launchStore(phone.services);
  });

  it('loads every record of the backup', () => {
    expect(readDiary(phone)).toEqual(backedUpDiary);
    expect(phone.store.getState().runtime.unreadableKeys).toEqual([]);
  });

  it('quarantines the value', () => {
    expect([...phone.services.storage.values]).toContainEqual([
      expect.stringMatching(`^quarantine/.+/${key}$`),
      value,
    ]);
  });

  it('keeps the photos of that value through a second restore and its sweep', async () => {
    await restoreArchive(phone, archive);
    await launchStore(phone.services);

    expect(listPhotoFiles(phone.services)).toContain('january.jpg');
  });
});
