import notifee, { AndroidImportance } from '@notifee/react-native';
import { SOUND_LABELS } from '../../constants/labels';
import { SOUNDS, type Sound } from '../../types/reminder';
import { ANDROID_SOUND_RESOURCES } from '../notificationAssets';

/** A channel's sound and importance are immutable. Increment this to change either. */
const CHANNEL_VERSION = 1;

export function getChannelId(sound: Sound): string {
  return `reminders-${sound}-v${CHANNEL_VERSION}`;
}

/** Keeps the user's settings for a channel that already exists. Does nothing on iOS. */
export function createChannels(): Promise<void> {
  return notifee.createChannels(
    SOUNDS.map(sound => ({
      id: getChannelId(sound),
      name: `Play reminders (${SOUND_LABELS[sound]})`,
      sound: ANDROID_SOUND_RESOURCES[sound],
      importance: AndroidImportance.HIGH,
    })),
  );
}
