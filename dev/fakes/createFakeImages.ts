import { strToU8 } from 'fflate';
import { v4 as generateUuid } from 'uuid';
import type { ImagePickResult, Images, ResizeOptions } from '../../src/types/services/files';
import type { FakeFileSystem } from './createFakeFileSystem';

type PickStatus = ImagePickResult['status'];

export interface FakeImages extends Images {
  resizeCalls: { sourcePath: string; outputPath: string; options: ResizeOptions }[];
  cacheClearCount: number;
  /** Applies to one pick. Every other pick yields a new file with distinct bytes. */
  setNextPickStatus(status: Exclude<PickStatus, 'picked'>): void;
}

/** Stores `bytes` in the picker's cache, which is outside the app's own directories. */
export function storePickedImage(files: FakeFileSystem, bytes: Uint8Array): ImagePickResult {
  const path = `/cache/image-picker/${generateUuid()}.jpg`;
  files.putFile(path, bytes);
  return { status: 'picked', path };
}

/** Resizing copies the bytes unchanged, so a test can trace a stored photo to its pick. */
export function createFakeImages(files: FakeFileSystem): FakeImages {
  let nextPickStatus: PickStatus = 'picked';

  const images: FakeImages = {
    async pickImage(source) {
      const status = nextPickStatus;
      nextPickStatus = 'picked';
      return status === 'picked'
        ? storePickedImage(files, strToU8(`${source} image ${generateUuid()}`))
        : { status };
    },
    async resizeImage(sourcePath, outputPath, options) {
      files.writeBytes(outputPath, files.readBytes(sourcePath));
      images.resizeCalls.push({ sourcePath, outputPath, options });
    },
    async clearCaches() {
      images.cacheClearCount += 1;
    },

    resizeCalls: [],
    cacheClearCount: 0,
    setNextPickStatus(status) {
      nextPickStatus = status;
    },
  };
  return images;
}
