import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type TimestampTrigger,
} from '@notifee/react-native';
import { SECOND_MS } from '../../constants/durations';
import type { IsoDateTime } from '../../types/time';

/**
 * Notifee throws for a timestamp in the past. iOS truncates it to a whole second, and never fires
 * a trigger whose time passes before the request reaches the system.
 */
const MIN_TRIGGER_DELAY_MS = 5 * SECOND_MS;

/** Always true on iOS and before Android 12. */
export async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED;
}

/** Without the permission, Android lists an `isExact` trigger as pending but sets no alarm. */
export function buildTrigger(fireAt: IsoDateTime, isExact: boolean): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(Date.parse(fireAt), Date.now() + MIN_TRIGGER_DELAY_MS),
    alarmManager: {
      type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
