import { isAwaitingDelivery } from '../../domain/reminders/lateDelivery';
import { listNotificationPlaytimes } from '../../domain/reminders/notificationContent';
import { buildNotificationPlan } from '../../domain/reminders/notificationPlan';
import { isAnsweredBy, type PlayStart } from '../../domain/reminders/playtimes';
import { listPendingSnoozes } from '../../domain/reminders/snoozes';
import { listSupersededNotifications } from '../../domain/reminders/supersededNotifications';
import type {
  NotificationScheduler,
  ReminderNotification,
} from '../../types/services/notifications';
import { planRebuilt, schedulingFinished } from '../actions';
import { createCommand, type CommandContext } from '../commands';
import { readDeviceTime } from '../readDeviceTime';

/**
 * Cancels only obsolete ids, because cancelling and re-creating one id races on Android. Schedules
 * every planned id again, because Android lists alarms as pending after the system has removed them.
 */
async function applyPlan(
  scheduler: NotificationScheduler,
  plan: ReminderNotification[],
  shouldKeep: (notification: ReminderNotification) => boolean,
): Promise<void> {
  const plannedIds = new Set(plan.map(({ id }) => id));
  const pending = await scheduler.listPending();
  const obsolete = pending.filter(
    notification => !plannedIds.has(notification.id) && !shouldKeep(notification),
  );
  await Promise.all(obsolete.map(({ id }) => scheduler.cancel(id)));

  const requests = plan.map(notification => scheduler.schedule(notification));
  // Every request settles before a failure is reported, so none overlaps the next command.
  await Promise.allSettled(requests);
  await Promise.all(requests);
}

async function dismissSuperseded(scheduler: NotificationScheduler): Promise<void> {
  const superseded = listSupersededNotifications(await scheduler.listDisplayed());
  await Promise.all(superseded.map(({ id }) => scheduler.dismissNotification(id)));
}

async function rebuildPlan({ services, getState, commit }: CommandContext): Promise<void> {
  const notificationsGranted = (await services.notifications.getPermission()) === 'granted';
  const { data } = getState();
  const deviceTime = readDeviceTime(services);
  const notifications = notificationsGranted ? buildNotificationPlan(data, deviceTime) : [];
  const plan = notifications.flatMap(({ id, fireAt, type, targets }) =>
    targets.map(({ slotId }) => ({ id, slotId, fireAt, type })),
  );
  try {
    await commit(
      planRebuilt({ plan, snoozes: listPendingSnoozes(data, deviceTime), notificationsGranted }),
    );
  } finally {
    // A failed write must not stop the reminders.
    await applyPlan(services.notifications, notifications, notification =>
      isAwaitingDelivery(notification, data, deviceTime),
    );
  }
}

/** Makes the pending notifications match the data. A failure sets `hasSchedulingFailed`. */
export const syncNotifications = createCommand(async context => {
  if (context.getState().runtime.loadStatus !== 'ready') {
    return;
  }
  try {
    await rebuildPlan(context);
    await dismissSuperseded(context.services.notifications);
    context.dispatch(schedulingFinished({ hasFailed: false }));
  } catch {
    context.dispatch(schedulingFinished({ hasFailed: true }));
  }
});

/** Removes each displayed or overdue notification whose playtimes `playStarts` all answer. */
export const dismissAnsweredReminders = createCommand(
  async ({ services: { notifications, clock } }, playStarts: PlayStart[]) => {
    const isAnswered = (notification: ReminderNotification) =>
      listNotificationPlaytimes(notification).every(playtime => isAnsweredBy(playtime, playStarts));
    const [displayed, pending] = await Promise.all([
      notifications.listDisplayed(),
      notifications.listPending(),
    ]);
    const overdue = pending.filter(({ fireAt }) => Date.parse(fireAt) <= clock.getTime());
    await Promise.all([
      ...displayed.filter(isAnswered).map(({ id }) => notifications.dismissNotification(id)),
      ...overdue.filter(isAnswered).map(({ id }) => notifications.cancel(id)),
    ]);
  },
);
