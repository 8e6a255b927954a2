import { compact } from 'es-toolkit/array';
import { selectHasSchedulingFailed } from '../redux/selectors/reminders';
import { selectSettings } from '../redux/selectors/settings';
import { useStoreSelector } from './store';
import { useDeliveryRestrictions } from './useDeliveryRestrictions';

/** Collects what can stop or delay reminders on this phone. */
export function useReminderHealth() {
  const { notificationsGranted } = useStoreSelector(selectSettings);
  const hasSchedulingFailed = useStoreSelector(selectHasSchedulingFailed);
  const restrictions = useDeliveryRestrictions();
  // Battery optimization is not counted: it is Android's default, and most phones deliver under it.
  const problemCount = compact([
    !notificationsGranted || hasSchedulingFailed,
    restrictions?.exactAlarmsAllowed === false,
    ...(restrictions?.blockedSounds ?? []),
  ]).length;
  return { notificationsGranted, hasSchedulingFailed, restrictions, problemCount };
}
