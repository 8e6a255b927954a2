import { Platform } from 'react-native';

/** Defines tests in one platform's Jest project only, so the other reports none as skipped. */
export function describeOnPlatform(platform: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
