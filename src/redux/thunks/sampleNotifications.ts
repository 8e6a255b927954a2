import { DEFAULT_SOUND } from '../../constants/defaults';
import { SOUND_LABELS } from '../../constants/labels';
import type { Sound } from '../../types/reminder';
import type { Thunk } from '../store';

// Each sample has the same id, so it replaces the previous one in the notification list.
const SAMPLE_ID = 'sample';

export function playSoundSample(sound: Sound): Thunk {
  return (_dispatch, _getState, { services }) =>
    services.notifications.displayNotification({
      id: SAMPLE_ID,
      title: SOUND_LABELS[sound],
      body: 'This is how the reminder will sound.',
      sound,
    });
}

export function sendTestReminder(): Thunk {
  return (_dispatch, getState, { services }) =>
    services.notifications.displayNotification({
      id: SAMPLE_ID,
      title: 'This is a test reminder',
      body: 'Notifications from Pouncebook reach this phone.',
      sound: getState().data.prefs[0]?.sound ?? DEFAULT_SOUND,
    });
}
