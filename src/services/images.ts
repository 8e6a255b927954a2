import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { ImagePickResult, Images, ResizeOptions } from '../types/services/files';
import { moveResultFile } from './files';
import { toFilePath, toFileUri } from './fileUris';
import { waitForSheetDismissal } from './waitForSheetDismissal';

function toPickResult(response: ImagePickerResponse): ImagePickResult {
  const { assets, didCancel, errorCode, errorMessage } = response;
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(
      `Image picker returned no asset: errorCode ${errorCode}, errorMessage ${errorMessage}`,
    );
  }
  return { status: 'picked', path: toFilePath(uri) };
}

async function pickFromCamera(): Promise<ImagePickResult> {
  // After a denial on iOS, the picker opens a black viewfinder and reports nothing. Android starts
  // the system's camera app, which needs no permission.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
    return { status: 'denied' };
  }
  return toPickResult(await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }));
}

async function pickFromLibrary(): Promise<ImagePickResult> {
  // In the default representation mode, iOS returns HEIC bytes in a file named as a JPEG.
  const response = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
  });
  await waitForSheetDismissal();
  return toPickResult(response);
}

async function resizeImage(
  sourcePath: string,
  outputPath: string,
  { maxSize, quality }: ResizeOptions,
): Promise<void> {
  const rotation = 0;
  // The platforms interpret this argument differently. Null selects the cache directory on both.
  const outputDirectory = null;
  const keepMetadata = false;
  const { path } = await ImageResizer.createResizedImage(
    toFileUri(sourcePath),
    maxSize,
    maxSize,
    'JPEG',
    quality,
    rotation,
    outputDirectory,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  await moveResultFile(path, outputPath);
}

export const images: Images = {
  pickImage: source => (source === 'camera' ? pickFromCamera() : pickFromLibrary()),
  resizeImage,
  async clearCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
