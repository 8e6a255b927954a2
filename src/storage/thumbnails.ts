import type { Thumbnails } from '../domain/journal/journalHtml';
import type { CoreServices } from '../types/services';
import type { ProgressListener } from '../types/services/files';
import { generatePhotoUri, getPhotoPath } from './photoFiles';
import { discardPaths, prepareTemporaryPath } from './temporaryFiles';

/** Keeps 365 detailed photos under 10 MB of base64. */
const THUMBNAIL_RESIZE_OPTIONS = { maxSize: 256, quality: 60 };

/** Resolves to base64 JPEG data, or to null if the photo is missing or cannot be decoded. */
async function readThumbnail(services: CoreServices, photoUri: string): Promise<string | null> {
  const { files, images } = services;
  const outputPath = await prepareTemporaryPath(files, generatePhotoUri(services));
  try {
    await images.resizeImage(getPhotoPath(files, photoUri), outputPath, THUMBNAIL_RESIZE_OPTIONS);
    return await files.readBase64(outputPath);
  } catch {
    return null;
  } finally {
    await discardPaths(files, [outputPath]);
  }
}

/** Resizes sequentially, so that only one decoded photo is in memory. Omits unreadable photos. */
export async function readThumbnails(
  services: CoreServices,
  photoUris: readonly string[],
  onProgress: ProgressListener,
): Promise<Thumbnails> {
  const thumbnails = new Map<string, string>();
  for (const [index, photoUri] of photoUris.entries()) {
    const base64 = await readThumbnail(services, photoUri);
    if (base64 !== null) {
      thumbnails.set(photoUri, base64);
    }
    onProgress((index + 1) / photoUris.length);
  }
  return thumbnails;
}
