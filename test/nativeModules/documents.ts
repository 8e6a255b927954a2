import { addFile, CACHE_DIRECTORY } from './fileSystem';
import { installNativeModule } from './installNativeModule';

export const LOCAL_COPY_DIRECTORY = `${CACHE_DIRECTORY}/0b7e`;

/** Writes the HTML itself as the content of the PDF. */
export const htmlToPdfModule = installNativeModule('HtmlToPdf', {
  async convert({ html }: { html: string }) {
    const filePath = `${CACHE_DIRECTORY}/PDF_91d2.pdf`;
    addFile(filePath, html);
    return { filePath };
  },
});

export const shareModule = installNativeModule('RNShare', {
  open: async () => ({ success: true, message: '' }),
  isBase64File: async () => false,
});

export const documentPickerModule = installNativeModule('RNDocumentPicker', {
  pick: async () => [{ uri: 'content://downloads/7', name: 'backup.zip', type: 'application/zip' }],
  keepLocalCopy: async ({ files }: { files: { uri: string; fileName: string }[] }) =>
    files.map(({ uri, fileName }) => {
      const path = `${LOCAL_COPY_DIRECTORY}/${fileName}`;
      addFile(path, `copy of ${uri}`);
      return { status: 'success', sourceUri: uri, localUri: encodeURI(`file://${path}`) };
    }),
});
