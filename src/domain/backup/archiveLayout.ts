import { sumBy } from 'es-toolkit/math';
import type { ArchiveEntry } from '../../types/services/files';
import { BackupError } from './BackupError';

export const JSON_FILE_NAME = 'pouncebook.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

/** The JSON file is parsed in memory, so its limit is far below that of the whole archive. */
export const MAX_JSON_MEGABYTES = 100;
export const MAX_ARCHIVE_GIGABYTES = 20;

/** Every path here is an entry name as the archive stores it. */
interface ArchiveLayout {
  jsonEntryPath: string;
  /** By `photoUri`. It can include files that no record refers to, such as `.DS_Store`. */
  photoEntryPaths: Map<string, string>;
}

/** Some Windows tools write entry names with backslashes. */
export function normalizeSeparators(entryPath: string): string {
  return entryPath.replaceAll('\\', '/');
}

function isOutsideArchive(entry: ArchiveEntry): boolean {
  const path = normalizeSeparators(entry.path);
  return path.startsWith('/') || path.split('/').includes('..');
}

/** Searches at any depth, because zipping an extracted backup again adds a directory. */
function findJsonEntry(entries: readonly ArchiveEntry[]): ArchiveEntry {
  const [jsonEntry, ...otherJsonEntries] = entries.filter(
    ({ path }) => normalizeSeparators(path).split('/').at(-1) === JSON_FILE_NAME,
  );
  if (jsonEntry === undefined) {
    throw new BackupError({ code: 'foreignFile' });
  }
  if (otherJsonEntries.length > 0) {
    throw new BackupError({ code: 'multipleBackups' });
  }
  return jsonEntry;
}

/** Locates a backup's files. Throws `BackupError` if the archive must not be extracted. */
export function parseArchiveLayout(entries: readonly ArchiveEntry[]): ArchiveLayout {
  const jsonEntry = findJsonEntry(entries);
  if (entries.some(isOutsideArchive)) {
    throw new BackupError({ code: 'unsafePath' });
  }
  if (jsonEntry.uncompressedBytes > MAX_JSON_MEGABYTES * 1e6) {
    throw new BackupError({ code: 'jsonTooLarge' });
  }
  if (sumBy(entries, entry => entry.uncompressedBytes) > MAX_ARCHIVE_GIGABYTES * 1e9) {
    throw new BackupError({ code: 'archiveTooLarge' });
  }

  const rootPrefix = normalizeSeparators(jsonEntry.path).slice(0, -JSON_FILE_NAME.length);
  const photoPrefix = `${rootPrefix}${PHOTO_DIRECTORY_NAME}/`;
  const photoEntryPaths = new Map(
    entries
      .filter(({ path }) => normalizeSeparators(path).startsWith(photoPrefix))
      .map(({ path }) => [path.slice(photoPrefix.length), path]),
  );
  return { jsonEntryPath: jsonEntry.path, photoEntryPaths };
}
