import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Documents } from '../types/services/files';
import { files, moveResultFile } from './files';
import { toFilePath, toFileUri } from './fileUris';
import { createPdf } from './pdf';
import { waitForSheetDismissal } from './waitForSheetDismissal';

/** An Android provider reports the MIME type that a file was received with, which varies. */
const ARCHIVE_TYPES =
  Platform.OS === 'android'
    ? [types.zip, 'application/x-zip-compressed', 'application/x-zip', 'application/octet-stream']
    : [types.zip];

/** Resolves to null if the user cancels. */
async function pickArchiveUri(): Promise<string | null> {
  try {
    const [{ uri }] = await pick({ type: ARCHIVE_TYPES });
    return uri;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyPickedFile(uri: string, outputPath: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'archive.zip' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const copyPath = toFilePath(copy.localUri);
  // `keepLocalCopy` creates a uniquely named directory on every call.
  const copyDirectory = copyPath.slice(0, copyPath.lastIndexOf('/'));
  try {
    await moveResultFile(copyPath, outputPath);
  } finally {
    await files.deletePath(copyDirectory);
  }
}

export const documents: Documents = {
  createPdf,

  async shareFile(path, mimeType) {
    const { success } = await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    await waitForSheetDismissal();
    return success ? 'shared' : 'cancelled';
  },

  async pickArchive(outputPath) {
    const uri = await pickArchiveUri();
    if (uri === null) {
      return 'cancelled';
    }
    await copyPickedFile(uri, outputPath);
    return 'picked';
  },
};
