import { strToU8 } from 'fflate';
import type { Documents } from '../../src/types/services/files';
import type { FakeFileSystem } from './createFakeFileSystem';

export type ShareResult = Awaited<ReturnType<Documents['shareFile']>>;

export interface SharedFile {
  path: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeDocuments extends Documents {
  /** Every file that was passed to the share sheet, whatever the result. */
  sharedFiles: SharedFile[];
  /** Sets the file that the next pick yields. With null, the default, the pick is cancelled. */
  setNextArchive(bytes: Uint8Array | null): void;
  setNextShareResult(result: ShareResult): void;
  failNextPdf(): void;
}

/** The bytes of a fake PDF are its HTML source in UTF-8. */
export function createFakeDocuments(files: FakeFileSystem): FakeDocuments {
  const sharedFiles: SharedFile[] = [];
  let nextArchive: Uint8Array | null = null;
  let nextShareResult: ShareResult = 'shared';
  let isNextPdfFailing = false;

  return {
    async createPdf(html, outputPath) {
      if (isNextPdfFailing) {
        isNextPdfFailing = false;
        throw new Error(`Simulated PDF failure for outputPath ${outputPath}`);
      }
      files.writeBytes(outputPath, strToU8(html));
    },
    async shareFile(path, mimeType) {
      sharedFiles.push({ path, mimeType, bytes: files.readBytes(path) });
      const result = nextShareResult;
      nextShareResult = 'shared';
      return result;
    },
    async pickArchive(outputPath) {
      if (nextArchive === null) {
        return 'cancelled';
      }
      files.writeBytes(outputPath, nextArchive);
      nextArchive = null;
      return 'picked';
    },

    sharedFiles,
    setNextArchive(bytes) {
      nextArchive = bytes;
    },
    setNextShareResult(result) {
      nextShareResult = result;
    },
    failNextPdf() {
      isNextPdfFailing = true;
    },
  };
}
