import type { Services } from '../../../src/types/services';
import { FakeDateTimeInput } from '../../fakes/FakeDateTimeInput';
import type { Simulator } from '../createSimulator';
import { getObjectUrl } from './browserFiles';
import { createPreviewDocuments } from './createPreviewDocuments';
import { createPreviewImages } from './createPreviewImages';
import { createPreviewStorage } from './createPreviewStorage';

/** Fails to decode, as a missing file does, without a failed request in the console. */
const MISSING_IMAGE_URI = 'data:image/jpeg;base64,';

/** Returns the fakes, with the browser's own pickers, canvas and database where they apply. */
export function createPreviewServices(simulator: Simulator): Services {
  const { fakes } = simulator;

  function getFileUri(path: string) {
    const bytes = fakes.files.contents.get(path);
    return bytes === undefined ? MISSING_IMAGE_URI : getObjectUrl(bytes, 'image/jpeg');
  }

  return {
    ...fakes,
    clock: { getTime: simulator.getTime, onTick: fakes.clock.onTick },
    files: { ...fakes.files, getFileUri },
    storage: createPreviewStorage(simulator),
    images: createPreviewImages(simulator),
    documents: createPreviewDocuments(simulator),
    DateTimeInput: FakeDateTimeInput,
  };
}
