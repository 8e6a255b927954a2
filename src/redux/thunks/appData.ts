import { EMPTY_DATA } from '../../constants/defaults';
import { loadState, SchemaVersionError } from '../../storage/loadState';
import { listReferencedPhotoUris, sweepPhotos } from '../../storage/photoFiles';
import { readQuarantinedPhotoUris } from '../../storage/quarantine';
import { discardPaths } from '../../storage/temporaryFiles';
import { dataLoaded, loadFailed } from '../actions';
import { createCommand } from '../commands';

/** Reads storage unless it is already loaded. A failure sets `loadStatus`. */
export const loadData = createCommand(async ({ services, getState, dispatch }) => {
  if (getState().runtime.loadStatus === 'ready') {
    return;
  }
  try {
    dispatch(dataLoaded(await loadState(services.storage)));
  } catch (error) {
    dispatch(loadFailed(error instanceof SchemaVersionError ? 'unsupportedVersion' : 'unreadable'));
  }
});

/** Deletes temporary files and, if every record was read, unreferenced photos. */
export const deleteOrphanedFiles = createCommand(async ({ services, getState }) => {
  const { files, storage } = services;
  await discardPaths(files, [files.temporaryDirectory]);
  const { data, runtime } = getState();
  if (runtime.loadStatus === 'ready' && runtime.unreadableKeys.length === 0) {
    const quarantinedUris = await readQuarantinedPhotoUris(storage);
    await sweepPhotos(files, [...listReferencedPhotoUris(data), ...quarantinedUris]);
  }
});

export const deleteAllData = createCommand(async ({ services, dispatch }) => {
  const { storage, files, images, notifications } = services;
  await storage.clear();
  dispatch(dataLoaded({ data: EMPTY_DATA, unreadableKeys: [] }));
  // The records are gone, so the next start or sync removes anything that fails here.
  await Promise.allSettled([
    notifications.cancelAll(),
    images.clearCaches(),
    discardPaths(files, [files.photoDirectory, files.temporaryDirectory]),
  ]);
});
