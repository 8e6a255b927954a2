import { Platform } from 'react-native';
import {
  documentPickerModule,
  LOCAL_COPY_DIRECTORY,
  shareModule,
} from '../../test/nativeModules/documents';
import { hasPath, readAllFiles } from '../../test/nativeModules/fileSystem';
import '../../test/nativeModules/localize';
import { documents } from './documents';

describe('shareFile', () => {
  it('passes an encoded file URL and the MIME type', async () => {
    const expectedUrl = 'file:///app/cache/Miso%20%231.pdf';

    await documents.shareFile('/app/cache/Miso #1.pdf', 'application/pdf');

    expect(shareModule.open.mock.lastCall[0]).toMatchObject({
      ...Platform.select({ ios: { urls: [expectedUrl] }, android: { url: expectedUrl } }),
      type: 'application/pdf',
    });
  });

  it.each([
    ['shared', true],
    ['cancelled', false],
  ])('resolves to %s when the native success flag is %s', async (expectedResult, success) => {
    shareModule.open.mockResolvedValue({ success, message: '' });

    expect(await documents.shareFile('/app/cache/diary.csv', 'text/csv')).toBe(expectedResult);
  });
});

describe('pickArchive', () => {
  const outputPath = '/app/cache/restore.zip';

  it('leaves a copy of the chosen file at outputPath and nowhere else', async () => {
    const result = await documents.pickArchive(outputPath);

    expect(result).toBe('picked');
    expect(readAllFiles()).toEqual({ [outputPath]: 'copy of content://downloads/7' });
  });

  it('deletes the directory that the library created', async () => {
    await documents.pickArchive(outputPath);

    expect(hasPath(LOCAL_COPY_DIRECTORY)).toBe(false);
  });

  it('offers zip files', async () => {
    await documents.pickArchive(outputPath);

    expect(documentPickerModule.pick.mock.lastCall[0].type).toContain(
      Platform.select({ ios: 'public.zip-archive', android: 'application/zip' }),
    );
  });

  it('resolves to cancelled when the picker is closed', async () => {
    documentPickerModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documents.pickArchive(outputPath)).toBe('cancelled');
  });

  it('rejects when the picker fails', async () => {
    documentPickerModule.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(documents.pickArchive(outputPath)).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  it('rejects when the copy resolves with an error status', async () => {
    documentPickerModule.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Disk full' },
    ]);

    await expect(documents.pickArchive(outputPath)).rejects.toThrow('Disk full');
  });
});
