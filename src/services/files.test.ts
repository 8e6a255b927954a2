import {
  addFile,
  fileSystemModule,
  isExcludedFromBackup,
  readAllFiles,
} from '../../test/nativeModules/fileSystem';
import { describeOnPlatform } from '../../test/nativeModules/platforms';
import { files, moveResultFile } from './files';

it('keeps photos in the documents directory', () => {
  expect(files.photoDirectory).toBe('/app/documents/photos');
});

it('keeps temporary files in a subdirectory of the cache', () => {
  expect(files.temporaryDirectory).toBe('/app/cache/temporary');
});

it('reads back non-ASCII text', async () => {
  await files.writeText('/app/cache/note.txt', 'Café, Мышка 🐈');

  expect(await files.readText('/app/cache/note.txt')).toBe('Café, Мышка 🐈');
});

it('reads a file as base64', async () => {
  addFile('/app/cache/a.jpg', 'cat');

  expect(await files.readBase64('/app/cache/a.jpg')).toBe('Y2F0');
});

it('lists file names and omits subdirectories', async () => {
  addFile('/app/cache/a.jpg');
  addFile('/app/cache/nested/b.jpg');

  expect(await files.listFiles('/app/cache')).toEqual(['a.jpg']);
});

it('reports whether a file exists', async () => {
  addFile('/app/cache/a.jpg');

  expect(await files.hasFile('/app/cache/a.jpg')).toBe(true);
  expect(await files.hasFile('/app/cache/b.jpg')).toBe(false);
});

it('keeps the source of a copy', async () => {
  addFile('/app/cache/a.jpg', 'cat');

  await files.copyFile('/app/cache/a.jpg', '/app/cache/b.jpg');

  expect(readAllFiles()).toEqual({ '/app/cache/a.jpg': 'cat', '/app/cache/b.jpg': 'cat' });
});

it('percent-encodes reserved characters in a file URI', () => {
  expect(files.getFileUri('/app/Zoë #1 100%?.pdf')).toBe(
    'file:///app/Zo%C3%AB%20%231%20100%25%3F.pdf',
  );
});

describeOnPlatform('ios', () => {
  it('excludes a created directory from backup', async () => {
    await files.makeDirectory(files.photoDirectory);

    expect(isExcludedFromBackup(files.photoDirectory)).toBe(true);
  });
});

describe('deletePath', () => {
  it('deletes a directory tree', async () => {
    addFile('/app/cache/nested/a.jpg');

    await files.deletePath('/app/cache');

    expect(readAllFiles()).toEqual({});
  });

  it('resolves when the path does not exist', async () => {
    await expect(files.deletePath('/app/cache/a.jpg')).resolves.toBeUndefined();
  });

  it('rejects when an existing file cannot be deleted', async () => {
    addFile('/app/cache/a.jpg');
    fileSystemModule.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(files.deletePath('/app/cache/a.jpg')).rejects.toThrow('EACCES');
  });
});

describe('moveResultFile', () => {
  it('replaces a file at outputPath', async () => {
    addFile('/app/cache/result.pdf', 'new');
    addFile('/app/cache/diary.pdf', 'old');

    await moveResultFile('/app/cache/result.pdf', '/app/cache/diary.pdf');

    expect(readAllFiles()).toEqual({ '/app/cache/diary.pdf': 'new' });
  });

  it('deletes the result when the move fails', async () => {
    addFile('/app/cache/result.pdf');

    const result = moveResultFile('/app/cache/result.pdf', '/missing/diary.pdf');

    await expect(result).rejects.toThrow('ENOENT');
    expect(readAllFiles()).toEqual({});
  });
});
