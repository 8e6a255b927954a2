import { noop, omit } from 'es-toolkit';
import { listAllSessions } from '../../src/domain/sessionQueries';
import { createBackupFile, shareBackupFile } from '../../src/redux/thunks/backup';
import { pickBackupFile, restoreBackup, stageBackup } from '../../src/redux/thunks/restore';
import { getPhotoPath } from '../../src/storage/photoFiles';
import { buildCat, buildPrefs, buildSession, buildSlot } from './builders';
import { createTestServices } from './createTestServices';
import { launchStore } from './launchStore';

/** Two cats, three sessions in two months, and three photos. */
export const SAMPLE_DIARY = {
  cats: [buildCat('Miso', { photoUri: 'miso.jpg' }), buildCat('Otto')],
  slots: [buildSlot('18:00')],
  prefs: [buildPrefs()],
  sessions: [
    buildSession('2027-01-10T18:00', { id: 'january', photoUri: 'january.jpg', note: 'Crème 🐾' }),
    buildSession('2027-02-10T18:00', { id: 'february', photoUri: 'february.jpg' }),
    buildSession('2027-02-11T18:00', { id: 'latest', catId: 'otto' }),
  ],
};

/** Has no cat and no month in common with `SAMPLE_DIARY`, but uses one of its photo names. */
export const OTHER_DIARY = {
  cats: [buildCat('Fig')],
  slots: [buildSlot('07:30', { catId: 'fig' })],
  prefs: [buildPrefs({ catId: 'fig' })],
  sessions: [
    buildSession('2026-01-05T09:00', { id: 'fig-play', catId: 'fig', photoUri: 'january.jpg' }),
  ],
};

/** Starts a store on a new fake phone. `storedValues` overwrites raw values first, by key. */
export async function launchPhone(records = SAMPLE_DIARY, storedValues = {}) {
  const services = await createTestServices(records);
  await services.storage.setMany(storedValues);
  return { services, store: await launchStore(services) };
}

/** Makes and shares a backup, and returns the bytes of its zip file. */
export async function exportArchive({ services, store }) {
  await store.runThunk(shareBackupFile(await store.runThunk(createBackupFile(noop))));
  return services.documents.sharedFiles.at(-1).bytes;
}

export async function stageArchive({ services, store }, archiveBytes) {
  services.documents.setNextArchive(archiveBytes);
  return store.runThunk(stageBackup(await store.runThunk(pickBackupFile()), noop));
}

export async function restoreArchive(phone, archiveBytes) {
  await phone.store.runThunk(restoreBackup(await stageArchive(phone, archiveBytes), noop));
}

/** Returns the loaded records with each photo's bytes instead of its name. Throws if one is lost. */
export function readDiary({ services: { files }, store }) {
  const { cats, sessionsByMonth, slots, prefs, awards, settings } = store.getData();
  const inlinePhoto = ({ photoUri, ...record }) => ({
    ...record,
    photo: photoUri && [...files.readBytes(getPhotoPath(files, photoUri))],
  });
  return {
    cats: cats.map(inlinePhoto),
    sessions: listAllSessions(sessionsByMonth).map(inlinePhoto),
    slots,
    prefs,
    awards,
    settings: omit(settings, ['lastBackupAt']),
  };
}

export function listPhotoFiles({ files }) {
  return [...files.contents.keys()]
    .filter(path => path.startsWith(files.photoDirectory))
    .map(path => path.split('/').at(-1));
}
