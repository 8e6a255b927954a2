import type { Sound } from '../types/reminder';

// Names of resources in android/ and ios/. test/nativeProjects checks on plain Node that each one
// exists, so this file must not import react-native.

/** A drawable. Android displays no notification whose icon name does not resolve. */
export const ANDROID_NOTIFICATION_ICON = 'ic_notification';

/** Files in res/raw, named without their extension. */
export const ANDROID_SOUND_RESOURCES: Record<Sound, string> = {
  chirp: 'chirp',
  purr: 'purr',
  bell: 'bell',
};

/** Files at the root of the app bundle. */
export const IOS_SOUND_FILES: Record<Sound, string> = {
  chirp: 'chirp.wav',
  purr: 'purr.wav',
  bell: 'bell.wav',
};
