import { DeviceEventEmitter } from 'react-native';
import { installNativeModule } from './installNativeModule';

export const zipArchiveModule = installNativeModule('RNZipArchive', {
  zipFolder: async () => {},
  unzip: async () => {},
  listContents: async () => [],
});

export function emitZipProgress(progress: number) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });
}
