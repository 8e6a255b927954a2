import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import type { ArchiveEntry, Archiver } from '../../src/types/services/files';
import type { FakeFileSystem } from './createFakeFileSystem';

function isFileEntry({ name }: UnzipFileInfo): boolean {
  return !name.endsWith('/');
}

/** Reads and writes real zip files in `files`. */
export function createFakeArchiver(files: FakeFileSystem): Archiver {
  return {
    async zipDirectory(sourceDirectory, outputPath, onProgress) {
      onProgress(0);
      const entries = files
        .listTree(sourceDirectory)
        .map(path => [path.slice(sourceDirectory.length + 1), files.readBytes(path)] as const);
      files.createFile(outputPath, zipSync(Object.fromEntries(entries)));
      onProgress(1);
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      // A filter that rejects every entry reads the zip's directory and inflates nothing.
      unzipSync(files.readBytes(archivePath), {
        filter(entry) {
          if (isFileEntry(entry)) {
            entries.push({ path: entry.name, uncompressedBytes: entry.originalSize });
          }
          return false;
        },
      });
      return entries;
    },
    async unzipArchive(archivePath, outputDirectory, onProgress) {
      onProgress(0);
      const entries = unzipSync(files.readBytes(archivePath), { filter: isFileEntry });
      for (const [name, bytes] of Object.entries(entries)) {
        files.putFile(`${outputDirectory}/${name}`, bytes);
      }
      onProgress(1);
    },
  };
}
