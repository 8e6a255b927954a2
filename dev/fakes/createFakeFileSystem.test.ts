import { createFakeFileSystem } from './createFakeFileSystem';

const BYTES = new Uint8Array([0xff, 0xd8, 0x80]);

function createFileSystemWith(...paths) {
  const files = createFakeFileSystem();
  paths.forEach(path => files.putFile(path, BYTES));
  return files;
}

it('rejects a copy to a missing parent directory', async () => {
  const files = createFileSystemWith('/a/1.jpg');

  await expect(files.copyFile('/a/1.jpg', '/b/1.jpg')).rejects.toThrow('ENOENT');
});

it('rejects a copy to an existing outputPath', async () => {
  const files = createFileSystemWith('/a/1.jpg', '/a/2.jpg');

  await expect(files.copyFile('/a/1.jpg', '/a/2.jpg')).rejects.toThrow('EEXIST');
});

it('lists only the files directly inside a directory', async () => {
  const files = createFileSystemWith('/a/1.jpg', '/a/b/2.jpg');

  expect(await files.listFiles('/a')).toEqual(['1.jpg']);
});

it('deletes a tree and keeps a sibling with the same prefix', async () => {
  const files = createFileSystemWith('/a/b/1.jpg', '/ab/2.jpg');

  await files.deletePath('/a');

  expect([...files.contents.keys()]).toEqual(['/ab/2.jpg']);
});

it('encodes bytes that are not UTF-8 as base64', async () => {
  const files = createFileSystemWith('/a/1.jpg');

  expect(await files.readBase64('/a/1.jpg')).toBe(Buffer.from(BYTES).toString('base64'));
});

it('moves the photos with the documents directory', async () => {
  const files = createFakeFileSystem();
  const previousPath = `${files.photoDirectory}/1.jpg`;
  files.putFile(previousPath, BYTES);

  files.moveDocumentsDirectory();

  expect(await files.hasFile(previousPath)).toBe(false);
  expect(await files.listFiles(files.photoDirectory)).toEqual(['1.jpg']);
});
