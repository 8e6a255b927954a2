import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { EMPTY_DATA } from '../../src/constants/defaults';
import { getPhotoPath, listReferencedPhotoUris } from '../../src/storage/photoFiles';
import { saveState } from '../../src/storage/saveState';
import { buildData, DEFAULT_TIME, TIME_ZONE, toInstant } from './builders';

/**
 * Returns fakes of a phone that stores `records` and their photos and allows notifications. With
 * `isFreshInstall`, it stores nothing and the permission has not been requested.
 */
export async function createTestServices({
  time = DEFAULT_TIME,
  is24Hour = true,
  isFreshInstall = false,
  ...records
} = {}) {
  const services = createFakeServices({ time: toInstant(time), timeZone: TIME_ZONE, is24Hour });
  if (isFreshInstall) {
    return services;
  }

  const { files, notifications, storage } = services;
  const data = buildData(records);
  notifications.setPermission('granted');
  await saveState(storage, EMPTY_DATA, data);
  await files.makeDirectory(files.photoDirectory);
  for (const photoUri of listReferencedPhotoUris(data)) {
    await files.writeText(getPhotoPath(files, photoUri), `Bytes of ${photoUri}`);
  }
  return services;
}
