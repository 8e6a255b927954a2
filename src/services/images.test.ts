import { Image } from 'expo-image';
import { readAllFiles } from '../../test/nativeModules/fileSystem';
import {
  imagePickerModule,
  imageResizerModule,
  permissionsModule,
  setPickerResponse,
} from '../../test/nativeModules/images';
import { describeOnPlatform } from '../../test/nativeModules/platforms';
import { images } from './images';

describe.each(['camera', 'library'])('pickImage from the %s', source => {
  it('returns a decoded path with no scheme', async () => {
    setPickerResponse({ assets: [{ uri: 'file:///app/tmp/my%20cat.jpg' }] });

    expect(await images.pickImage(source)).toEqual({
      status: 'picked',
      path: '/app/tmp/my cat.jpg',
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('reports %j as %s', async (response, expectedStatus) => {
    setPickerResponse(response);

    expect(await images.pickImage(source)).toEqual({ status: expectedStatus });
  });

  it('rejects with the message of any other error', async () => {
    setPickerResponse({ errorCode: 'others', errorMessage: 'Unsupported file type' });

    await expect(images.pickImage(source)).rejects.toThrow('Unsupported file type');
  });
});

it('opens the library without a permission request', async () => {
  await images.pickImage('library');

  expect(permissionsModule.request).not.toHaveBeenCalled();
});

describeOnPlatform('ios', () => {
  it('reports a refused camera permission without opening the camera', async () => {
    permissionsModule.request.mockResolvedValue('blocked');

    const result = await images.pickImage('camera');

    expect(result).toEqual({ status: 'denied' });
    expect(imagePickerModule.launchCamera).not.toHaveBeenCalled();
  });

  it('asks the library to convert HEIC photos', async () => {
    await images.pickImage('library');

    const [options] = imagePickerModule.launchImageLibrary.mock.lastCall;
    expect(options.assetRepresentationMode).toBe('compatible');
  });
});

describeOnPlatform('android', () => {
  it('opens the camera without a permission request', async () => {
    await images.pickImage('camera');

    expect(imagePickerModule.launchCamera).toHaveBeenCalledTimes(1);
    expect(permissionsModule.request).not.toHaveBeenCalled();
  });
});

describe('resizeImage', () => {
  const options = { maxSize: 1600, quality: 80 };

  it('requests a JPEG that fits maxSize, is never enlarged and has no metadata', async () => {
    const expectedArguments = {
      uri: 'file:///app/tmp/my%20cat.png',
      width: 1600,
      height: 1600,
      format: 'JPEG',
      quality: 80,
      mode: 'contain',
      onlyScaleDown: true,
      rotation: 0,
      outputPath: null,
      keepMeta: false,
    };

    await images.resizeImage('/app/tmp/my cat.png', '/app/cache/photo.jpg', options);

    expect(imageResizerModule.createResizedImage).toHaveBeenCalledWith(
      ...Object.values(expectedArguments),
    );
  });

  it('leaves the result at outputPath and nowhere else', async () => {
    await images.resizeImage('/app/tmp/cat.png', '/app/cache/photo.jpg', options);

    expect(readAllFiles()).toEqual({ '/app/cache/photo.jpg': 'resized image' });
  });
});

it('clears the memory cache and the disk cache', async () => {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  await images.clearCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
