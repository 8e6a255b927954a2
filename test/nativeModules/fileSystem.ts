import { posix } from 'node:path';
import { Platform } from 'react-native';
import { installNativeModule } from './installNativeModule';

export const CACHE_DIRECTORY = '/app/cache';

const base64ByPath = new Map<string, string>();
const directories = new Set<string>();
const excludedDirectories = new Set<string>();

const isWithin = (path: string, root: string) => path === root || path.startsWith(`${root}/`);

export function addFile(path: string, text = '') {
  directories.add(posix.dirname(path));
  base64ByPath.set(path, Buffer.from(text).toString('base64'));
}

/** Returns the text of every file, keyed by path. */
export function readAllFiles() {
  return Object.fromEntries(
    [...base64ByPath].map(([path, base64]) => [path, Buffer.from(base64, 'base64').toString()]),
  );
}

export function hasPath(path: string) {
  return base64ByPath.has(path) || directories.has(path);
}

export function isExcludedFromBackup(path: string) {
  return [...excludedDirectories].some(directory => isWithin(path, directory));
}

function assertExists(path: string) {
  if (!hasPath(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

async function copyFile(sourcePath: string, outputPath: string) {
  assertExists(sourcePath);
  assertExists(posix.dirname(outputPath));
  if (Platform.OS === 'ios' && hasPath(outputPath)) {
    throw new Error(`EEXIST: ${outputPath}`);
  }
  base64ByPath.set(outputPath, base64ByPath.get(sourcePath) ?? '');
}

/** An in-memory disk under @dr.pogodin/react-native-fs. */
export const fileSystemModule = installNativeModule(
  'ReactNativeFs',
  {
    copyFile,
    exists: async (path: string) => hasPath(path),
    async mkdir(path: string, options: { NSURLIsExcludedFromBackupKey?: boolean }) {
      directories.add(path);
      if (options.NSURLIsExcludedFromBackupKey) {
        excludedDirectories.add(path);
      }
    },
    async moveFile(sourcePath: string, outputPath: string) {
      await copyFile(sourcePath, outputPath);
      base64ByPath.delete(sourcePath);
    },
    async readDir(directory: string) {
      assertExists(directory);
      return [...directories, ...base64ByPath.keys()]
        .filter(path => posix.dirname(path) === directory)
        .map(path => ({
          path,
          name: posix.basename(path),
          type: directories.has(path) ? 'directory' : 'regular',
        }));
    },
    async readFile(path: string) {
      assertExists(path);
      return base64ByPath.get(path);
    },
    async unlink(root: string) {
      assertExists(root);
      for (const path of [...directories, ...base64ByPath.keys()]) {
        if (isWithin(path, root)) {
          directories.delete(path);
          base64ByPath.delete(path);
        }
      }
    },
    async writeFile(path: string, base64: string) {
      assertExists(posix.dirname(path));
      base64ByPath.set(path, base64);
    },
  },
  {
    CachesDirectoryPath: CACHE_DIRECTORY,
    DocumentDirectoryPath: '/app/documents',
    LibraryDirectoryPath: Platform.OS === 'ios' ? '/app/Library' : undefined,
    FileTypeDirectory: 'directory',
    FileTypeRegular: 'regular',
  },
);

beforeEach(() => {
  base64ByPath.clear();
  directories.clear();
  excludedDirectories.clear();
  directories.add(CACHE_DIRECTORY);
});
