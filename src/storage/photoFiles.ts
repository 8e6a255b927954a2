import { compact } from 'es-toolkit/array';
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

/** Deletes every photo that `data` does not refer to. `data` must be complete. */
export async function sweepPhotos(files: FileSystem, data: AppData): Promise<void> {
  await files.makeDirectory(files.photoDirectory);
  const storedUris = await files.listFiles(files.photoDirectory);
  const referencedUris = new Set(listReferencedPhotoUris(data));
  await discardPhotos(
    files,
    storedUris.filter(photoUri => !referencedUris.has(photoUri)),
  );
}
