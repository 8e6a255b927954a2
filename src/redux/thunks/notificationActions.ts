import { noop } from 'es-toolkit/function';
import { listNotificationPlaytimes } from '../../domain/reminders/notificationContent';
import { getPrefillTime } from '../../domain/reminders/prefill';
import { createSnooze } from '../../domain/reminders/snoozes';
import { createSessionStart, getUsualPlay } from '../../domain/sessionForm';
import type { ReminderTarget } from '../../types/reminder';
import type { NotificationAction, ReminderNotification } from '../../types/services/notifications';
import type { Session } from '../../types/session';
import { toIsoDateTime } from '../../utils/timeZones';
import { reminderPressed, reminderSnoozed, sessionsLogged } from '../actions';
import { createCommand } from '../commands';
import { readCurrentMinute, readDeviceTime } from '../readDeviceTime';
import { selectActiveCats } from '../selectors/cats';
import { selectSession } from '../selectors/sessions';
import type { StoreState, Thunk } from '../store';
import { buildNewAwards } from './awards';

function listActiveTargets(state: StoreState, { targets }: ReminderNotification): ReminderTarget[] {
  return targets.filter(({ catId }) => selectActiveCats(state).some(cat => cat.id === catId));
}

const requestSessionForm = createCommand(
  async ({ services, getState, dispatch }, notification: ReminderNotification) => {
    const reminderTargets = listActiveTargets(getState(), notification);
    const catIds = reminderTargets.map(target => target.catId);
    const startAt = toIsoDateTime(getPrefillTime(notification, readCurrentMinute(services.clock)));
    dispatch(
      reminderPressed({ prefill: catIds.length > 0 ? { catIds, startAt, reminderTargets } : null }),
    );
  },
);

const snoozeReminder = createCommand(
  ({ services, getState, commit }, notification: ReminderNotification) => {
    const { snoozeMin } = getState().data.settings;
    const snoozes = listNotificationPlaytimes(notification).map(playtime =>
      createSnooze(playtime, services.clock.getTime(), snoozeMin),
    );
    return commit(reminderSnoozed(snoozes));
  },
);

const logUsualSessions = createCommand((context, notification: ReminderNotification) => {
  const state = context.getState();
  const { now, timeZone } = readDeviceTime(context.services);
  const sessions = listActiveTargets(state, notification)
    .map(({ catId, slotId }): Session => ({
      // The id is derived from the playtime, so a repeated event finds its session already saved.
      id: `${slotId}/${notification.playtimeAt}`,
      catId,
      ...createSessionStart(getPrefillTime(notification, now), timeZone),
      ...getUsualPlay(state.data.sessionsByMonth, catId),
      mood: 'happy',
      note: '',
      photoUri: null,
      fromReminderSlotId: slotId,
      createdAt: toIsoDateTime(now),
      updatedAt: toIsoDateTime(now),
    }))
    .filter(session => selectSession(state, session.id) === undefined);
  return context.commit(
    sessionsLogged({ sessions, awards: buildNewAwards(context, sessions), endsTimer: false }),
  );
});

/** Actions that run with no screen to show an error on, so a failure is itself a notification. */
const BACKGROUND_ACTIONS = {
  snooze: {
    command: snoozeReminder,
    failureMessage: {
      title: 'That reminder wasn’t snoozed',
      body: 'Pouncebook couldn’t save the snooze, so it won’t ring again.',
    },
  },
  quickLog: {
    command: logUsualSessions,
    failureMessage: {
      title: 'That session wasn’t saved',
      body: 'Open Pouncebook to log it again.',
    },
  },
};

export function handleNotificationAction({ actionId, notification }: NotificationAction): Thunk {
  return async (dispatch, _getState, { services }) => {
    if (actionId === 'log') {
      await dispatch(requestSessionForm(notification));
      return;
    }
    const { command, failureMessage } = BACKGROUND_ACTIONS[actionId];
    try {
      await dispatch(command(notification));
    } catch {
      const report = {
        id: `failure/${notification.id}`,
        sound: notification.sound,
        ...failureMessage,
      };
      // If the report fails too, no channel to the owner is left.
      await services.notifications.displayNotification(report).catch(noop);
    }
  };
}
