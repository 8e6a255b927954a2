import X from 'lucide-react-native/icons/x';
import bellUrl from '../../../android/app/src/main/res/raw/bell.wav';
import chirpUrl from '../../../android/app/src/main/res/raw/chirp.wav';
import purrUrl from '../../../android/app/src/main/res/raw/purr.wav';
import { SOUND_LABELS } from '../../../src/constants/labels';
import type { Sound } from '../../../src/types/reminder';
import type { ReminderNotification } from '../../../src/types/services/notifications';
import {
  isReminder,
  listActionIds,
  type ActionId,
  type DeliveredNotification,
} from '../../fakes/createFakeScheduler';
import './NotificationBanner.css';

const SOUND_URLS: Record<Sound, string> = { chirp: chirpUrl, purr: purrUrl, bell: bellUrl };

function getActionTitle({ quickLogTitle }: ReminderNotification, actionId: ActionId): string {
  return { log: 'Log it', snooze: 'Snooze', quickLog: quickLogTitle }[actionId];
}

interface Props {
  notification: DeliveredNotification;
  onAction(actionId: ActionId): void;
  onDismiss(): void;
}

export function NotificationBanner({ notification, onAction, onDismiss }: Props) {
  return (
    <section className="banner" aria-label="Notification">
      <audio src={SOUND_URLS[notification.sound]} autoPlay />
      <button
        className="banner-content"
        onClick={isReminder(notification) ? () => onAction('log') : onDismiss}
      >
        <span className="caption">Pouncebook · {SOUND_LABELS[notification.sound]}</span>
        <strong>{notification.title}</strong>
        <span>{notification.body}</span>
      </button>
      <button
        className="button banner-dismiss"
        aria-label="Dismiss notification"
        onClick={onDismiss}
      >
        <X size={14} />
      </button>
      {isReminder(notification) && (
        <div className="button-row">
          {listActionIds(notification).map(actionId => (
            <button key={actionId} className="button" onClick={() => onAction(actionId)}>
              {getActionTitle(notification, actionId)}
            </button>
          ))}
        </div>
      )}
    </section>
  );
}
