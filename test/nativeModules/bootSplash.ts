import { installNativeModule } from './installNativeModule';

export const bootSplashModule = installNativeModule('RNBootSplash', { hide: async () => {} });
