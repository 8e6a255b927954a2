import { addFile, CACHE_DIRECTORY } from './fileSystem';
import { installNativeModule } from './installNativeModule';

type PickerCallback = (response: object) => void;

const createPickerMethod = (response: object) => (_options: object, callback: PickerCallback) =>
  callback(response);

export const imagePickerModule = installNativeModule('ImagePicker', {
  launchCamera: createPickerMethod({ didCancel: true }),
  launchImageLibrary: createPickerMethod({ didCancel: true }),
});

export function setPickerResponse(response: object) {
  imagePickerModule.launchCamera.mockImplementation(createPickerMethod(response));
  imagePickerModule.launchImageLibrary.mockImplementation(createPickerMethod(response));
}

export const imageResizerModule = installNativeModule('ImageResizer', {
  async createResizedImage() {
    const path = `${CACHE_DIRECTORY}/5f1c.JPEG`;
    addFile(path, 'resized image');
    return { path, uri: `file://${path}` };
  },
});

export const permissionsModule = installNativeModule('RNPermissions', {
  request: async () => 'granted',
});
