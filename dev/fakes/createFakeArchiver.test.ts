import { strToU8, zipSync } from 'fflate';
import { createFakeServices } from './createFakeServices';

it('extracts the files that it zipped', async () => {
  const { archiver, files } = createFakeServices();
  files.putFile('/cache/source/photos/a.jpg', strToU8('Crème brûlée'));

  await archiver.zipDirectory('/cache/source', '/cache/a.zip', jest.fn());
  await archiver.unzipArchive('/cache/a.zip', '/cache/output', jest.fn());

  expect(await files.readText('/cache/output/photos/a.jpg')).toBe('Crème brûlée');
});

it('lists file entries with their sizes and omits directories', async () => {
  const { archiver, files } = createFakeServices();
  files.putFile('/cache/a.zip', zipSync({ photos: { 'a.jpg': new Uint8Array(3) } }));

  const entries = await archiver.listEntries('/cache/a.zip');

  expect(entries).toEqual([{ path: 'photos/a.jpg', uncompressedBytes: 3 }]);
});

it('rejects a truncated archive', async () => {
  const { archiver, files } = createFakeServices();
  files.putFile('/cache/a.zip', zipSync({ 'a.jpg': new Uint8Array(3) }).slice(0, -30));

  await expect(archiver.listEntries('/cache/a.zip')).rejects.toThrow('invalid zip data');
});

it('rejects an entry outside the output directory', async () => {
  const { archiver, files } = createFakeServices();
  files.putFile('/cache/a.zip', zipSync({ '../a.jpg': new Uint8Array(3) }));

  const extraction = archiver.unzipArchive('/cache/a.zip', '/cache/output', jest.fn());

  await expect(extraction).rejects.toThrow('EINVAL');
});
