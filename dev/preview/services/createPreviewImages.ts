import type { Images } from '../../../src/types/services/files';
import { storePickedImage } from '../../fakes/createFakeImages';
import type { Simulator } from '../createSimulator';
import { chooseFile, createBlob, encodeJpeg } from './browserFiles';

export function createPreviewImages(simulator: Simulator): Images {
  const { files, images } = simulator.fakes;

  return {
    async pickImage(source) {
      if (source === 'camera' && simulator.getState().settings.isCameraDenied) {
        return { status: 'denied' };
      }
      const bytes = await chooseFile('image/*');
      return bytes === null ? { status: 'cancelled' } : storePickedImage(files, bytes);
    },
    async resizeImage(sourcePath, outputPath, options) {
      const image = await createImageBitmap(createBlob(files.readBytes(sourcePath)));
      files.writeBytes(outputPath, await encodeJpeg(image, options));
    },
    clearCaches: images.clearCaches,
  };
}
