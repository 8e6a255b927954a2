import { addFile, hasPath } from '../../test/nativeModules/fileSystem';
import { emitZipProgress, zipArchiveModule } from '../../test/nativeModules/zipArchive';
import { archiver } from './archiver';

const DEFAULT_COMPRESSION = -1;

it('zips the contents of sourceDirectory to outputPath', async () => {
  await archiver.zipDirectory('/app/staging', '/app/my backup.zip', jest.fn());

  expect(zipArchiveModule.zipFolder).toHaveBeenCalledWith(
    '/app/staging',
    '/app/my backup.zip',
    DEFAULT_COMPRESSION,
  );
});

it('deletes an earlier archive at outputPath', async () => {
  addFile('/app/backup.zip');

  await archiver.zipDirectory('/app/staging', '/app/backup.zip', jest.fn());

  expect(hasPath('/app/backup.zip')).toBe(false);
});

it('extracts every entry to outputDirectory', async () => {
  await archiver.unzipArchive('/app/backup.zip', '/app/staging', jest.fn());

  expect(zipArchiveModule.unzip).toHaveBeenCalledWith(
    '/app/backup.zip',
    '/app/staging',
    'UTF-8',
    null,
  );
});

it('lists files with their uncompressed sizes and omits directories', async () => {
  zipArchiveModule.listContents.mockResolvedValue([
    { path: 'photos/', size: 0, compressedSize: 0, isDirectory: true },
    { path: 'photos/a.jpg', size: 900, compressedSize: 850, isDirectory: false },
  ]);

  const entries = await archiver.listEntries('/app/backup.zip');

  expect(entries).toEqual([{ path: 'photos/a.jpg', uncompressedBytes: 900 }]);
});

it('rejects when it lists a damaged archive', async () => {
  zipArchiveModule.listContents.mockRejectedValue(new Error('Zip headers not found'));

  await expect(archiver.listEntries('/app/backup.zip')).rejects.toThrow('Zip headers not found');
});

describe.each([
  ['zipDirectory', zipArchiveModule.zipFolder],
  ['unzipArchive', zipArchiveModule.unzip],
])('%s', (methodName, nativeMethod) => {
  it.each([
    [0.5, 0.5],
    [NaN, 0],
  ])('reports native progress %d as %d', async (progress, expectedFraction) => {
    const onProgress = jest.fn();
    nativeMethod.mockImplementation(async () => emitZipProgress(progress));

    await archiver[methodName]('/app/source', '/app/output', onProgress);

    expect(onProgress.mock.calls).toEqual([[expectedFraction]]);
  });

  it('stops reporting progress after a failure', async () => {
    const onProgress = jest.fn();
    nativeMethod.mockRejectedValue(new Error('Disk full'));
    await expect(archiver[methodName]('/app/source', '/app/output', onProgress)).rejects.toThrow();

    emitZipProgress(1);

    expect(onProgress).not.toHaveBeenCalled();
  });
});
