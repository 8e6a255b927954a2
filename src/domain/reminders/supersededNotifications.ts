import type { ReminderNotification } from '../../types/services/notifications';

/** Returns those of `displayed` whose every slot has a later notification in `displayed`. */
export function listSupersededNotifications(
  displayed: readonly ReminderNotification[],
): ReminderNotification[] {
  return displayed.filter(({ fireAt, targets }) => {
    const laterSlotIds = displayed
      .filter(other => other.fireAt > fireAt)
      .flatMap(other => other.targets.map(target => target.slotId));
    return targets.every(target => laterSlotIds.includes(target.slotId));
  });
}
