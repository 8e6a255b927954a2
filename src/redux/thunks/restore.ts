import { difference } from 'es-toolkit/array';
import { buildRestoredData } from '../../domain/backup/backupFormat';
import { extractBackupArchive, type ExtractedBackup } from '../../storage/backupArchive';
import { isLiveKey } from '../../storage/keys';
import {
  copyPhoto,
  discardPhotos,
  generatePhotoUri,
  listPhotoUris,
  listReferencedPhotoUris,
  listStoredPhotoUris,
} from '../../storage/photoFiles';
import { buildQuarantineEntries } from '../../storage/quarantine';
import { replaceState } from '../../storage/saveState';
import {
  discardPaths,
  getTemporaryPath,
  resetTemporaryDirectory,
} from '../../storage/temporaryFiles';
import type { CoreServices } from '../../types/services';
import type { ProgressListener } from '../../types/services/files';
import { dataLoaded } from '../actions';
import { createCommand, type CommandContext } from '../commands';
import type { Thunk } from '../store';
import { listUndoablePhotoUris } from './sessionDeletion';

// A restore is `pickBackupFile`, `stageBackup`, then `restoreBackup` or `cancelRestore`.

const STAGING_DIRECTORY_NAME = 'restore';

function discardStagingDirectory({ services: { files } }: CommandContext): Promise<void> {
  return discardPaths(files, [getTemporaryPath(files, STAGING_DIRECTORY_NAME)]);
}

/** As a command, it runs after the cleanup at start, which would delete the directory. */
const prepareStagingDirectory = createCommand(({ services }) =>
  resetTemporaryDirectory(services.files, STAGING_DIRECTORY_NAME),
);

/**
 * Resolves to the path of a copy of the picked file, or null if the owner cancels. It is not a
 * command, because the picker can stay open indefinitely.
 */
export function pickBackupFile(): Thunk<string | null> {
  return async (dispatch, _getState, { services }) => {
    const archivePath = `${await dispatch(prepareStagingDirectory())}/archive.zip`;
    return (await services.documents.pickArchive(archivePath)) === 'picked' ? archivePath : null;
  };
}

/** Extracts and validates the file at `archivePath`, then deletes it. Changes no stored data. */
export const stageBackup = createCommand(
  async (context, archivePath: string, onProgress: ProgressListener) => {
    const { services } = context;
    const contentDirectory = getTemporaryPath(services.files, `${STAGING_DIRECTORY_NAME}/content`);
    try {
      return await extractBackupArchive(services, { archivePath, contentDirectory, onProgress });
    } catch (error) {
      await discardStagingDirectory(context);
      throw error;
    } finally {
      await discardPaths(services.files, [archivePath]);
    }
  },
);

export const cancelRestore = createCommand(discardStagingDirectory);

/** Gives each photo a new name, so that it overwrites no current one. A missing photo becomes null. */
function renamePhotos(services: CoreServices, { backup, photoPaths }: ExtractedBackup) {
  const photoCopies: { sourcePath: string; photoUri: string }[] = [];

  function renamePhoto<Item extends { photoUri: string | null }>(record: Item): Item {
    if (record.photoUri === null) {
      return record;
    }
    const sourcePath = photoPaths.get(record.photoUri);
    if (sourcePath === undefined) {
      return { ...record, photoUri: null };
    }
    const photoUri = generatePhotoUri(services);
    photoCopies.push({ sourcePath, photoUri });
    return { ...record, photoUri };
  }

  const cats = backup.cats.map(renamePhoto);
  const sessions = backup.sessions.map(renamePhoto);
  return { backup: { ...backup, cats, sessions }, photoCopies };
}

/** Covers every value that was not loaded. Any photo outside `loadedPhotoUris` may belong to one. */
async function prepareQuarantine(
  { services, getState }: CommandContext,
  loadedPhotoUris: string[],
) {
  const { loadStatus, unreadableKeys } = getState().runtime;
  const keys =
    loadStatus === 'ready'
      ? unreadableKeys
      : (await services.storage.getAllKeys()).filter(isLiveKey);
  if (keys.length === 0) {
    return {};
  }
  const photoUris = difference(await listStoredPhotoUris(services.files), loadedPhotoUris);
  return buildQuarantineEntries(services, keys, photoUris);
}

/**
 * Copies the backup's photos, replaces storage in one transaction, then deletes the previous photos.
 * In this order, a failure at any step leaves one whole diary. Works with any `loadStatus`.
 */
export const restoreBackup = createCommand(
  async (context, extractedBackup: ExtractedBackup, onProgress: ProgressListener) => {
    const { services, getState, dispatch } = context;
    const { files, storage } = services;
    const state = getState();
    const previousPhotoUris = [
      ...listReferencedPhotoUris(state.data),
      ...listUndoablePhotoUris(state),
    ];
    const { backup, photoCopies } = renamePhotos(services, extractedBackup);
    const data = buildRestoredData(backup, state.data.settings);

    try {
      const quarantineEntries = await prepareQuarantine(context, previousPhotoUris);
      for (const [index, { sourcePath, photoUri }] of photoCopies.entries()) {
        await copyPhoto(files, sourcePath, photoUri);
        onProgress((index + 1) / photoCopies.length);
      }
      await replaceState(storage, data, quarantineEntries);
    } catch (error) {
      await discardPhotos(files, listPhotoUris(photoCopies));
      throw error;
    } finally {
      await discardStagingDirectory(context);
    }

    dispatch(dataLoaded({ data, unreadableKeys: [] }));
    await discardPhotos(files, previousPhotoUris);
  },
);
