import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { exportArchive } from '../support/backupActions';
import { launchPhone } from '../support/sampleDiary';

/** Returns a backup of the sample diary with the files that `transform` returns. */
export async function rezipArchive(transform) {
  return zipSync(transform(unzipSync(await exportArchive(await launchPhone()))));
}

export const transformJson = transform =>
  rezipArchive(files => ({
    ...files,
    'pouncebook.json': strToU8(transform(strFromU8(files['pouncebook.json']))),
  }));

/** `mutate` receives the parsed JSON document. Its sessions are in order of newest first. */
export const editBackup = mutate =>
  transformJson(json => {
    const backup = JSON.parse(json);
    mutate(backup);
    return JSON.stringify(backup);
  });
