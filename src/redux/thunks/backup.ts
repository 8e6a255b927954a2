import { noop } from 'es-toolkit/function';
import { buildBackup } from '../../domain/backup/backupFormat';
import { writeBackupArchive, type BackupContents } from '../../storage/backupArchive';
import { discardPaths, resetTemporaryDirectory } from '../../storage/temporaryFiles';
import type { ProgressListener } from '../../types/services/files';
import { toIsoDateTime } from '../../utils/timeZones';
import { createCommand } from '../commands';
import { readDeviceTime } from '../readDeviceTime';
import { selectUnreadableMonths } from '../selectors/runtime';
import type { Thunk } from '../store';
import { changeSettings } from './settings';

export interface BackupFile extends BackupContents {
  archivePath: string;
}

/** As a command, it sees no photo deleted while it copies, and overlaps no other zip operation. */
export const createBackupFile = createCommand(
  async ({ services, getState }, onProgress: ProgressListener): Promise<BackupFile> => {
    const { files } = services;
    const { now, today } = readDeviceTime(services);
    const state = getState();
    const backup = buildBackup(state.data, toIsoDateTime(now), selectUnreadableMonths(state));

    const directory = await resetTemporaryDirectory(files, 'backup');
    const archivePath = `${directory}/pouncebook-backup-${today}.zip`;
    const contentDirectory = `${directory}/content`;
    try {
      const options = { archivePath, contentDirectory, onProgress };
      const contents = await writeBackupArchive(services, backup, options);
      await discardPaths(files, [contentDirectory]);
      return { ...contents, archivePath };
    } catch (error) {
      await discardPaths(files, [directory]);
      throw error;
    }
  },
);

/**
 * Not a command, because the share sheet can stay open indefinitely. The file remains until the
 * next backup or start, because the receiving app may still be reading it.
 */
export function shareBackupFile({
  archivePath,
  backup,
}: BackupFile): Thunk<'shared' | 'cancelled'> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.documents.shareFile(archivePath, 'application/zip');
    if (result === 'shared') {
      // The owner has the backup, so a failure to record its date is not a failed backup.
      await dispatch(changeSettings({ lastBackupAt: backup.createdAt })).catch(noop);
    }
    return result;
  };
}
