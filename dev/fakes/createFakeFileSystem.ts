import { strFromU8, strToU8 } from 'fflate';
import type { FileSystem } from '../../src/types/services/files';
import { createEmitter } from './createEmitter';

/** As on a fresh install, `photoDirectory` and `temporaryDirectory` do not exist at first. */
export interface FakeFileSystem extends FileSystem {
  /** The bytes of every file, by absolute path. */
  contents: Map<string, Uint8Array>;
  /** Returns the absolute paths of the files in `directory`, at any depth. */
  listTree(directory: string): string[];
  readBytes(path: string): Uint8Array;
  /** Creates or replaces the file at `path`, whose parent directory must exist. */
  writeBytes(path: string, bytes: Uint8Array): void;
  /** The parent directory of `path` must exist, and `path` must not. */
  createFile(path: string, bytes: Uint8Array): void;
  /** Creates or replaces the file at `path`, and creates its parent directories. */
  putFile(path: string, bytes: Uint8Array): void;
  /** Gives `photoDirectory` and its files a new absolute path, as an iOS app update does. */
  moveDocumentsDirectory(): void;
  onChange(listener: () => void): () => void;
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function isInDirectory(path: string, directory: string): boolean {
  return path.startsWith(`${directory}/`);
}

function assertNormalizedPath(path: string) {
  if (!path.startsWith('/') || path.split('/').includes('..')) {
    throw new Error(`EINVAL: expected an absolute path with no ".." segment, received ${path}`);
  }
}

export function createFakeFileSystem(): FakeFileSystem {
  const changeEmitter = createEmitter();
  const contents = new Map<string, Uint8Array>();
  const directories = new Set<string>();
  let containerNumber = 1;

  const getPhotoDirectory = () => `/containers/${containerNumber}/documents/photos`;
  const findFiles = (directory: string) =>
    [...contents.keys()].filter(path => isInDirectory(path, directory));

  function assertDirectoryExists(directory: string) {
    if (!directories.has(directory) && findFiles(directory).length === 0) {
      throw new Error(`ENOENT: directory ${directory} does not exist`);
    }
  }

  function addDirectory(path: string) {
    assertNormalizedPath(path);
    for (let directory = path; directory !== ''; directory = getParentDirectory(directory)) {
      directories.add(directory);
    }
  }

  function listTree(directory: string) {
    assertDirectoryExists(directory);
    return findFiles(directory);
  }

  function readBytes(path: string) {
    const bytes = contents.get(path);
    if (bytes === undefined) {
      throw new Error(`ENOENT: file ${path} does not exist`);
    }
    return bytes;
  }

  function writeBytes(path: string, bytes: Uint8Array) {
    assertNormalizedPath(path);
    assertDirectoryExists(getParentDirectory(path));
    contents.set(path, bytes);
    changeEmitter.notifyListeners();
  }

  function createFile(path: string, bytes: Uint8Array) {
    if (contents.has(path) || directories.has(path)) {
      throw new Error(`EEXIST: ${path} already exists`);
    }
    writeBytes(path, bytes);
  }

  function putFile(path: string, bytes: Uint8Array) {
    addDirectory(getParentDirectory(path));
    writeBytes(path, bytes);
  }

  function deleteTree(rootPath: string) {
    for (const path of [...contents.keys(), ...directories]) {
      if (path === rootPath || isInDirectory(path, rootPath)) {
        contents.delete(path);
        directories.delete(path);
      }
    }
    changeEmitter.notifyListeners();
  }

  return {
    get photoDirectory() {
      return getPhotoDirectory();
    },
    temporaryDirectory: '/cache/pouncebook',
    makeDirectory: async path => addDirectory(path),
    listFiles: async directory =>
      listTree(directory)
        .filter(path => getParentDirectory(path) === directory)
        .map(path => path.slice(directory.length + 1)),
    hasFile: async path => contents.has(path),
    copyFile: async (sourcePath, outputPath) => createFile(outputPath, readBytes(sourcePath)),
    deletePath: async path => deleteTree(path),
    readText: async path => strFromU8(readBytes(path)),
    readBase64: async path => btoa(strFromU8(readBytes(path), true)),
    writeText: async (path, text) => writeBytes(path, strToU8(text)),
    getFileUri: path => `file://${encodeURI(path)}`,

    contents,
    listTree,
    readBytes,
    writeBytes,
    createFile,
    putFile,
    moveDocumentsDirectory() {
      const previousDirectory = getPhotoDirectory();
      containerNumber += 1;
      for (const path of findFiles(previousDirectory)) {
        putFile(path.replace(previousDirectory, getPhotoDirectory()), readBytes(path));
      }
      deleteTree(previousDirectory);
    },
    onChange: changeEmitter.addListener,
  };
}
