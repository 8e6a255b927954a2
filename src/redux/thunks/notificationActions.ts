import { noop } from 'es-toolkit/function';
import { isAnsweredBy, listSessionsNear } from '../../domain/reminders/playtimes';
import { getPrefillTime } from '../../domain/reminders/prefill';
import { createSnooze } from '../../domain/reminders/snoozes';
import { createSessionStart, getUsualPlay } from '../../domain/sessionForm';
import type { ReminderTarget } from '../../types/reminder';
import type { NotificationAction, ReminderNotification } from '../../types/services/notifications';
import type { Session } from '../../types/session';
import { toIsoDateTime } from '../../utils/timeZones';
import { reminderPressed, reminderSnoozed, sessionsLogged } from '../actions';
import { createCommand, waitForCommands, type CommandContext } from '../commands';
import { readCurrentMinute, readDeviceTime } from '../readDeviceTime';
import { selectActiveCats } from '../selectors/cats';
import { selectHasSchedulingFailed } from '../selectors/reminders';
import { selectSession } from '../selectors/sessions';
import type { Thunk } from '../store';
import { buildNewAwards } from './awards';

/** A combined notification stays displayed after a session is logged for only some of its cats. */
function listUnansweredTargets(
  { services, getState }: CommandContext,
  notification: ReminderNotification,
): ReminderTarget[] {
  const { fireAt, playtimeAt, targets } = notification;
  const state = getState();
  const pressedAt = toIsoDateTime(services.clock.getTime());
  const newSessions = listSessionsNear(state.data, readDeviceTime(services).today).filter(
    ({ createdAt }) => createdAt >= fireAt && createdAt <= pressedAt,
  );
  return targets
    .filter(({ catId }) => selectActiveCats(state).some(cat => cat.id === catId))
    .filter(target => !isAnsweredBy({ ...target, playtimeAt }, newSessions));
}

const requestSessionForm = createCommand(async (context, notification: ReminderNotification) => {
  const { services, getState, dispatch } = context;
  // No navigator exists to handle the press while storage is unreadable.
  if (getState().runtime.loadStatus !== 'ready') {
    return;
  }
  const reminderTargets = listUnansweredTargets(context, notification);
  const catIds = reminderTargets.map(target => target.catId);
  const startAt = toIsoDateTime(getPrefillTime(notification, readCurrentMinute(services.clock)));
  dispatch(
    reminderPressed({ prefill: catIds.length > 0 ? { catIds, startAt, reminderTargets } : null }),
  );
});

const saveSnoozes = createCommand((context, notification: ReminderNotification) => {
  const { services, getState, commit } = context;
  const { settings } = getState().data;
  const snoozes = listUnansweredTargets(context, notification).map(target =>
    createSnooze(
      { ...target, playtimeAt: notification.playtimeAt },
      services.clock.getTime(),
      settings,
      services.device.getTimeZone(),
    ),
  );
  return commit(reminderSnoozed(snoozes));
});

/** Rejects if the snooze is not saved, or if the rebuild that follows fails to schedule it. */
function snoozeReminder(notification: ReminderNotification): Thunk {
  const isMatchingSnooze = ({ type, playtimeAt }: ReminderNotification) =>
    type === 'snooze' && playtimeAt === notification.playtimeAt;

  return async (dispatch, getState, { services: { notifications } }) => {
    await dispatch(saveSnoozes(notification));
    await dispatch(waitForCommands());
    const hasFailed = selectHasSchedulingFailed(getState());
    if (hasFailed && !(await notifications.listPending()).some(isMatchingSnooze)) {
      throw new Error(`The snooze of notification ${notification.id} is not pending`);
    }
  };
}

const logUsualSessions = createCommand((context, notification: ReminderNotification) => {
  const state = context.getState();
  const { now, timeZone } = readDeviceTime(context.services);
  const sessions = listUnansweredTargets(context, notification)
    .map(({ catId, slotId }): Session => {
      const usualPlay = getUsualPlay(state.data.sessionsByMonth, catId);
      return {
        // The id is derived from the playtime, so a repeated event finds its session already saved.
        id: `${slotId}/${notification.playtimeAt}`,
        catId,
        ...createSessionStart(getPrefillTime(notification, now), timeZone),
        durationMin: notification.quickLogMin ?? usualPlay.durationMin,
        toy: usualPlay.toy,
        mood: 'happy',
        note: '',
        photoUri: null,
        fromReminderSlotId: slotId,
        createdAt: toIsoDateTime(now),
        updatedAt: toIsoDateTime(now),
      };
    })
    .filter(session => selectSession(state, session.id) === undefined);
  return context.commit(
    sessionsLogged({ sessions, awards: buildNewAwards(context, sessions), endsTimer: false }),
  );
});

/** Actions that run with no screen to show an error on, so a failure is itself a notification. */
const BACKGROUND_ACTIONS = {
  snooze: {
    createThunk: snoozeReminder,
    failureMessage: {
      title: 'That reminder wasn’t snoozed',
      body: 'Pouncebook couldn’t save the snooze, so it won’t ring again.',
    },
  },
  quickLog: {
    createThunk: logUsualSessions,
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
    const { createThunk, failureMessage } = BACKGROUND_ACTIONS[actionId];
    try {
      await dispatch(createThunk(notification));
    } catch {
      const report = {
        id: `failure/${notification.id}`,
        sound: notification.sound,
        ...failureMessage,
      };
      // A failure to display the report is ignored, because the action handler must not reject.
      await services.notifications.displayNotification(report).catch(noop);
    }
  };
}
