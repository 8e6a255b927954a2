import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver, ProgressListener } from '../types/services/files';
import { files } from './files';

/** Progress events do not identify their operation, so operations must not overlap. */
async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  // `progress` is NaN when the total size is zero.
  const subscription = subscribe(({ progress }) => onProgress(progress || 0));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const archiver: Archiver = {
  async zipDirectory(sourceDirectory, outputPath, onProgress) {
    // Android adds to an existing archive instead of replacing it.
    await files.deletePath(outputPath);
    await runWithProgress(() => zip(sourceDirectory, outputPath), onProgress);
  },

  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries
      .filter(entry => !entry.isDirectory)
      .map(({ path, size }) => ({ path, uncompressedBytes: size }));
  },

  unzipArchive: (archivePath, outputDirectory, onProgress) =>
    runWithProgress(() => unzip(archivePath, outputDirectory), onProgress),
};
