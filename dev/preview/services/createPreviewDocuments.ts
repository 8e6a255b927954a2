import type { Documents } from '../../../src/types/services/files';
import type { ShareResult } from '../../fakes/createFakeDocuments';
import type { Simulator } from '../createSimulator';
import { chooseFile } from './browserFiles';

export function createPreviewDocuments(simulator: Simulator): Documents {
  const { documents, files } = simulator.fakes;

  return {
    createPdf(html, outputPath) {
      if (simulator.getState().settings.isPdfFailing) {
        documents.failNextPdf();
      }
      return documents.createPdf(html, outputPath);
    },
    async shareFile(path, mimeType) {
      const file = { path, mimeType, bytes: files.readBytes(path) };
      const result = await new Promise<ShareResult>(resolve =>
        simulator.setShareRequest({ file, onClose: resolve }),
      );
      simulator.setShareRequest(null);
      return result;
    },
    async pickArchive(outputPath) {
      documents.setNextArchive(await chooseFile('.zip'));
      return documents.pickArchive(outputPath);
    },
  };
}
