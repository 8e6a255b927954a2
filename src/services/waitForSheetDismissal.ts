import { delay } from 'es-toolkit/promise';
import { Platform } from 'react-native';

const IOS_DISMISSAL_ANIMATION_MS = 600;

/**
 * The iOS photo picker and share sheet report their result while they are still closing. UIKit
 * ignores a request to close the app's own modal during that animation, so the modal stays open.
 */
export async function waitForSheetDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await delay(IOS_DISMISSAL_ANIMATION_MS);
  }
}
