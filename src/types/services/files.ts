/** Every path in these interfaces is absolute, percent-decoded and has no `file://` scheme. */
export interface FileSystem {
  /** Private and excluded from cloud backup. The path can differ between launches. */
  photoDirectory: string;
  /** The app's own directory inside the system cache. The share sheet can read it. */
  temporaryDirectory: string;
  /** Creates `path` and its parents. Resolves if it already exists. */
  makeDirectory(path: string): Promise<void>;
  /** Returns the names of the files directly inside `directory`, which must exist. */
  listFiles(directory: string): Promise<string[]>;
  hasFile(path: string): Promise<boolean>;
  /** The parent directory of `outputPath` must exist, and `outputPath` must not. */
  copyFile(sourcePath: string, outputPath: string): Promise<void>;
  /** Deletes a file or a directory tree. Resolves if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Returns the URI from which an image component loads `path`. */
  getFileUri(path: string): string;
}

export type ImageSource = 'camera' | 'library';

export type ImagePickResult =
  { status: 'picked'; path: string } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ResizeOptions {
  /** Upper bound in pixels for the longer side. A smaller image is not enlarged. */
  maxSize: number;
  /** JPEG quality, 0 to 100. */
  quality: number;
}

export interface Images {
  /** The caller deletes the picked file. Rejects if the picker fails for any other reason. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
  /** Writes a JPEG with no metadata to `outputPath`. */
  resizeImage(sourcePath: string, outputPath: string, options: ResizeOptions): Promise<void>;
  clearCaches(): Promise<void>;
}

/** Receives the completed fraction, 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ArchiveEntry {
  /** The name as stored in the archive. */
  path: string;
  uncompressedBytes: number;
}

export interface Archiver {
  /** Stores the contents of `sourceDirectory` at the root of a new zip file. */
  zipDirectory(
    sourceDirectory: string,
    outputPath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Lists files, not directories, without extracting. Rejects if the file is not a whole zip. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  unzipArchive(
    archivePath: string,
    outputDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void>;
}

export interface Documents {
  createPdf(html: string, outputPath: string): Promise<void>;
  /** The receiving app can read `path` after this resolves, so the caller must not delete it yet. */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'>;
  /** Opens the system file picker and copies the chosen file to `outputPath`. */
  pickArchive(outputPath: string): Promise<'picked' | 'cancelled'>;
}
