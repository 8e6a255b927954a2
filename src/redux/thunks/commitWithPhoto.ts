import type { Action } from '@reduxjs/toolkit';
import {
  copyPhoto,
  discardPhotos,
  generatePhotoUri,
  listPhotoUris,
} from '../../storage/photoFiles';
import type { PhotoDraft } from '../../types/photo';
import type { CoreServices } from '../../types/services';
import type { CommandContext } from '../commands';

interface RecordWithPhoto {
  photoUri: string | null;
}

interface PhotoChange {
  photo: PhotoDraft | null;
  /** The records that the action saves, each with a `photoUri` from `assignPhotoUri`. */
  records: RecordWithPhoto[];
  previousRecord?: RecordWithPhoto;
}

/** Returns the `photoUri` of a record that is saved with `photo`. A new photo gets a new name. */
export function assignPhotoUri(services: CoreServices, photo: PhotoDraft | null): string | null {
  if (photo === null) {
    return null;
  }
  return photo.kind === 'stored' ? photo.photoUri : generatePhotoUri(services);
}

/**
 * Copies a new photo, commits `action`, then deletes the replaced photo. In this order, a failure at
 * any step leaves no stored record without its file.
 */
export async function commitWithPhoto(
  { services: { files }, commit }: CommandContext,
  action: Action,
  { photo, records, previousRecord }: PhotoChange,
): Promise<void> {
  if (photo?.kind === 'temporary') {
    const addedUris = listPhotoUris(records);
    try {
      for (const photoUri of addedUris) {
        await copyPhoto(files, photo.path, photoUri);
      }
      await commit(action);
    } catch (error) {
      await discardPhotos(files, addedUris);
      throw error;
    }
  } else {
    await commit(action);
  }

  if (previousRecord && photo?.kind !== 'stored') {
    await discardPhotos(files, listPhotoUris([previousRecord]));
  }
}
