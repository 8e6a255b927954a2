import { compact, difference } from 'es-toolkit/array';
import { listAllSessions } from '../domain/sessionQueries';
import type { AppData } from '../types/appData';
import type { CoreServices } from '../types/services';
import type { FileSystem, ImagePickResult, ImageSource } from '../types/services/files';
import { discardPaths, prepareTemporaryPath } from './temporaryFiles';

const PHOTO_RESIZE_OPTIONS = { maxSize: 1600, quality: 80 };

export function getPhotoPath(files: FileSystem, photoUri: string): string {
  return `${files.photoDirectory}/${photoUri}`;
}

export function generatePhotoUri({ generateId }: CoreServices): string {
  return `${generateId()}.jpg`;
}

export function listPhotoUris(records: readonly { photoUri: string | null }[]): string[] {
  return compact(records.map(record => record.photoUri));
}

export function listReferencedPhotoUris({ cats, sessionsByMonth }: AppData): string[] {
  return listPhotoUris([...cats, ...listAllSessions(sessionsByMonth)]);
}

/** Opens the camera or library. A picked photo is resized into the temporary directory. */
export async function pickPhoto(
  services: CoreServices,
  source: ImageSource,
): Promise<ImagePickResult> {
  const { files, images } = services;
  const result = await images.pickImage(source);
  if (result.status !== 'picked') {
    return result;
  }
  try {
    const path = await prepareTemporaryPath(files, generatePhotoUri(services));
    await images.resizeImage(result.path, path, PHOTO_RESIZE_OPTIONS);
    return { status: 'picked', path };
  } finally {
    await discardPaths(files, [result.path]);
  }
}

export async function copyPhoto(
  files: FileSystem,
  sourcePath: string,
  photoUri: string,
): Promise<void> {
  await files.makeDirectory(files.photoDirectory);
  await files.copyFile(sourcePath, getPhotoPath(files, photoUri));
}

export function discardPhotos(files: FileSystem, photoUris: readonly string[]): Promise<void> {
  return discardPaths(
    files,
    photoUris.map(photoUri => getPhotoPath(files, photoUri)),
  );
}

export async function listStoredPhotoUris(files: FileSystem): Promise<string[]> {
  await files.makeDirectory(files.photoDirectory);
  return files.listFiles(files.photoDirectory);
}

/** Deletes every photo that is not in `keptUris`. */
export async function sweepPhotos(files: FileSystem, keptUris: readonly string[]): Promise<void> {
  await discardPhotos(files, difference(await listStoredPhotoUris(files), keptUris));
}
