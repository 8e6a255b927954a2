import { strFromU8 } from 'fflate';
import { buildSession } from '../../../test/support/builders';
import { createTestServices } from '../../../test/support/createTestServices';
import { launchStore } from '../../../test/support/launchStore';
import { getPhotoPath } from '../../storage/photoFiles';
import { selectJournal } from '../selectors/journal';
import { shareJournalPdf } from './journalExport';

const FILE_NAME = 'Pouncebook-Miso-2027-02-23-to-2027-03-01.pdf';

const sessions = [
  buildSession('2027-03-01T08:00', { photoUri: 'a.jpg' }),
  buildSession('2027-03-01T09:00', { photoUri: 'b.jpg' }),
];

async function sharePdf(services, onProgress = jest.fn()) {
  const store = await launchStore(services);
  const journal = selectJournal(store.getState(), null, 'last7Days');
  return store.runThunk(shareJournalPdf(journal, onProgress));
}

const readSharedHtml = ({ documents }) => strFromU8(documents.sharedFiles[0].bytes);

const listEmbeddedPhotos = services =>
  [...readSharedHtml(services).matchAll(/base64,([^"]+)/g)].map(([, base64]) => atob(base64));

const listTemporaryFiles = ({ files }) => files.listFiles(files.temporaryDirectory);

describe('shareJournalPdf', () => {
  it('embeds the resized copy of each photo', async () => {
    const services = await createTestServices({ sessions });
    services.images.resizeImage = (_sourcePath, outputPath, { maxSize }) =>
      services.files.writeText(outputPath, `${maxSize} px`);

    await sharePdf(services);

    expect(listEmbeddedPhotos(services)).toEqual(['256 px', '256 px']);
  });

  it('omits and counts a photo that cannot be read', async () => {
    const services = await createTestServices({ sessions });
    await services.files.deletePath(getPhotoPath(services.files, 'a.jpg'));

    const result = await sharePdf(services);

    expect(result).toEqual({ omittedPhotoCount: 1 });
    expect(listEmbeddedPhotos(services)).toEqual(['Bytes of b.jpg']);
  });

  it('leaves only the shared file in the temporary directory', async () => {
    const services = await createTestServices({ sessions });

    await sharePdf(services);

    expect(await listTemporaryFiles(services)).toEqual([FILE_NAME]);
  });

  it('deletes a thumbnail whose read fails', async () => {
    const services = await createTestServices({ sessions });
    jest.spyOn(services.files, 'readBase64').mockRejectedValue(new Error('EIO'));

    await sharePdf(services);

    expect(await listTemporaryFiles(services)).toEqual([FILE_NAME]);
  });

  it('reports progress after each photo and after the conversion', async () => {
    const onProgress = jest.fn();

    await sharePdf(await createTestServices({ sessions }), onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  });

  it('uses the clock format of the device', async () => {
    const services = await createTestServices({ sessions, is24Hour: false });

    await sharePdf(services);

    expect(readSharedHtml(services)).toContain('9:00 AM');
  });
});
