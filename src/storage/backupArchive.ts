import { intersection } from 'es-toolkit/array';
import {
  JSON_FILE_NAME,
  normalizeSeparators,
  parseArchiveLayout,
  PHOTO_DIRECTORY_NAME,
} from '../domain/backup/archiveLayout';
import { BackupError, type BackupProblem } from '../domain/backup/BackupError';
import type { Backup } from '../domain/backup/backupFormat';
import { parseBackup, parseBackupJson } from '../domain/backup/parseBackup';
import type { CoreServices } from '../types/services';
import type { FileSystem, ProgressListener } from '../types/services/files';
import { getPhotoPath, listPhotoUris, listStoredPhotoUris } from './photoFiles';

export interface BackupContents {
  backup: Backup;
  photoCount: number;
  /** Photos that a record refers to but the archive lacks. */
  missingPhotoCount: number;
}

export interface ExtractedBackup extends BackupContents {
  /** The path of each extracted photo, by the `photoUri` that it has in `backup`. */
  photoPaths: Map<string, string>;
}

interface ArchiveOptions {
  archivePath: string;
  /** Holds the archive's files uncompressed. The caller deletes it. */
  contentDirectory: string;
  onProgress: ProgressListener;
}

function listBackupPhotoUris({ cats, sessions }: Backup): string[] {
  return listPhotoUris([...cats, ...sessions]);
}

function describeContents(backup: Backup, archivedUris: string[]): BackupContents {
  const photoUris = listBackupPhotoUris(backup);
  const photoCount = intersection(photoUris, archivedUris).length;
  return { backup, photoCount, missingPhotoCount: photoUris.length - photoCount };
}

/** Applies the checks of a restore too, so it rejects a backup that could not be restored. */
export async function writeBackupArchive(
  { files, archiver }: CoreServices,
  backup: Backup,
  { archivePath, contentDirectory, onProgress }: ArchiveOptions,
): Promise<BackupContents> {
  const photoDirectory = `${contentDirectory}/${PHOTO_DIRECTORY_NAME}`;
  await files.makeDirectory(photoDirectory);
  await files.writeText(
    `${contentDirectory}/${JSON_FILE_NAME}`,
    JSON.stringify(parseBackup(backup)),
  );

  // Copying is the first half of the progress, and compressing is the second.
  const photoUris = intersection(await listStoredPhotoUris(files), listBackupPhotoUris(backup));
  for (const [index, photoUri] of photoUris.entries()) {
    onProgress(index / photoUris.length / 2);
    await files.copyFile(getPhotoPath(files, photoUri), `${photoDirectory}/${photoUri}`);
  }
  await archiver.zipDirectory(contentDirectory, archivePath, fraction =>
    onProgress((1 + fraction) / 2),
  );

  const { photoEntryPaths } = parseArchiveLayout(await archiver.listEntries(archivePath));
  return describeContents(backup, [...photoEntryPaths.keys()]);
}

function rejectWith(problem: BackupProblem) {
  return () => Promise.reject(new BackupError(problem));
}

/** An extractor may treat a backslash in `entryPath` as a separator or as part of the file name. */
async function findExtractedPath(files: FileSystem, directory: string, entryPath: string) {
  const literalPath = `${directory}/${entryPath}`;
  const isLiteral = !entryPath.includes('\\') || (await files.hasFile(literalPath));
  return isLiteral ? literalPath : `${directory}/${normalizeSeparators(entryPath)}`;
}

/** Validates the whole archive. Rejects with `BackupError` if it cannot be restored. */
export async function extractBackupArchive(
  { files, archiver }: CoreServices,
  { archivePath, contentDirectory, onProgress }: ArchiveOptions,
): Promise<ExtractedBackup> {
  const entries = await archiver
    .listEntries(archivePath)
    .catch(rejectWith({ code: 'damagedArchive' }));
  const { jsonEntryPath, photoEntryPaths } = parseArchiveLayout(entries);
  await archiver
    .unzipArchive(archivePath, contentDirectory, onProgress)
    .catch(rejectWith({ code: 'extractionFailed' }));

  const jsonPath = await findExtractedPath(files, contentDirectory, jsonEntryPath);
  const json = await files.readText(jsonPath).catch(rejectWith({ code: 'invalidJson' }));
  const backup = parseBackupJson(json);

  const photoPaths = new Map<string, string>();
  for (const [photoUri, entryPath] of photoEntryPaths) {
    photoPaths.set(photoUri, await findExtractedPath(files, contentDirectory, entryPath));
  }
  return { ...describeContents(backup, [...photoPaths.keys()]), photoPaths };
}
