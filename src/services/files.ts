import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../types/services/files';
import { toFileUri } from './fileUris';

async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // `unlink` rejects a missing path, with an error code that differs by platform.
    if (await exists(path)) {
      throw error;
    }
  }
}

async function listFiles(directory: string): Promise<string[]> {
  const entries = await readDir(directory);
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

/**
 * Moves a file that a library wrote to a path of its own, replacing any file at `outputPath`.
 * `resultPath` is deleted even if the move fails, because no later cleanup covers that path.
 */
export async function moveResultFile(resultPath: string, outputPath: string): Promise<void> {
  try {
    await deletePath(outputPath);
    await moveFile(resultPath, outputPath);
  } catch (error) {
    await deletePath(resultPath);
    throw error;
  }
}

export const files: FileSystem = {
  photoDirectory: `${DocumentDirectoryPath}/photos`,
  temporaryDirectory: `${CachesDirectoryPath}/temporary`,
  makeDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  listFiles,
  hasFile: exists,
  copyFile,
  deletePath,
  readText: path => readFile(path, 'utf8'),
  readBase64: path => readFile(path, 'base64'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  getFileUri: toFileUri,
};
