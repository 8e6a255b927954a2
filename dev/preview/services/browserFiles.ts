import { weakMapMemoize } from 'reselect';
import type { ResizeOptions } from '../../../src/types/services/files';

export function createBlob(bytes: Uint8Array, mimeType?: string): Blob {
  return new Blob([new Uint8Array(bytes)], { type: mimeType });
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns the same URL for the same `bytes`, so an image is not reloaded on each render. */
export const getObjectUrl = weakMapMemoize((bytes: Uint8Array, mimeType: string) =>
  URL.createObjectURL(createBlob(bytes, mimeType)),
);

/** Opens the browser's file chooser. Resolves to the chosen file's bytes, or null on cancel. */
export function chooseFile(accept: string): Promise<Uint8Array | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });

  return new Promise(resolve => {
    input.addEventListener('change', () => {
      const file = input.files?.item(0);
      resolve(file ? readBlob(file) : null);
    });
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function encodeJpeg(
  image: ImageBitmap | HTMLImageElement,
  { maxSize, quality }: ResizeOptions,
): Promise<Uint8Array> {
  const scale = Math.min(1, maxSize / Math.max(image.width, image.height));
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaleLength(image.width), scaleLength(image.height));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return readBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }));
}
