import { omit } from 'es-toolkit';
import { listAllSessions } from '../../src/domain/sessionQueries';
import { loadState } from '../../src/storage/loadState';
import { getPhotoPath } from '../../src/storage/photoFiles';

/** Returns the data that the next launch would load. */
export const readStoredData = async ({ storage }) => (await loadState(storage)).data;

/** Returns the stored sessions, newest first. */
export const readStoredSessions = async services =>
  listAllSessions((await readStoredData(services)).sessionsByMonth);

/** Returns the name of every file on the fake phone, in any directory. */
export const listFileNames = ({ files }) =>
  [...files.contents.keys()].map(path => path.split('/').at(-1));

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
