import { noop } from 'es-toolkit';
import { createBackupFile, shareBackupFile } from '../../src/redux/thunks/backup';
import { pickBackupFile, restoreBackup, stageBackup } from '../../src/redux/thunks/restore';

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
