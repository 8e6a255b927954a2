import type { FileSystem } from '../types/services/files';

export function getTemporaryPath(files: FileSystem, name: string): string {
  return `${files.temporaryDirectory}/${name}`;
}

/** Returns the path of `name` in the temporary directory, which the system may have removed. */
export async function prepareTemporaryPath(files: FileSystem, name: string): Promise<string> {
  await files.makeDirectory(files.temporaryDirectory);
  return getTemporaryPath(files, name);
}

/** Returns the path of an empty directory `name` in the temporary directory. */
export async function resetTemporaryDirectory(files: FileSystem, name: string): Promise<string> {
  const directory = getTemporaryPath(files, name);
  await files.deletePath(directory);
  await files.makeDirectory(directory);
  return directory;
}

/**
 * Deletes files that nothing refers to. Never rejects: the operation that they belonged to is already
 * decided, and the cleanup at the next start removes whatever remains.
 */
export async function discardPaths(files: FileSystem, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => files.deletePath(path)));
}
