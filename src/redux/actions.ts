import { createAction } from '@reduxjs/toolkit';
import type { CatSchedule } from '../domain/reminders/slots';
import type { LoadedState } from '../storage/loadState';
import type { Cat } from '../types/cat';
import type { PlayTimer } from '../types/playTimer';
import type { ScheduledNotification, Snooze } from '../types/reminder';
import type { Session, SessionPrefill } from '../types/session';
import type { Settings } from '../types/settings';
import type { StickerAward } from '../types/sticker';
import type { DeviceTime, Timestamp } from '../types/time';

// Actions that change stored data. A command passes them to `commit`, never to `dispatch`.

export const catSaved = createAction<Cat>('catSaved');
export const catDeleted = createAction<{ catId: string }>('catDeleted');
export const scheduleSaved = createAction<CatSchedule>('scheduleSaved');
export const sessionsLogged = createAction<{
  sessions: Session[];
  awards: StickerAward[];
  endsTimer: boolean;
}>('sessionsLogged');
export const sessionEdited = createAction<{
  previousSession: Session;
  session: Session;
  awards: StickerAward[];
}>('sessionEdited');
export const sessionDeleted = createAction<{ session: Session; undoExpiresAt: Timestamp }>(
  'sessionDeleted',
);
export const sessionRestored = createAction<{ session: Session; awards: StickerAward[] }>(
  'sessionRestored',
);
export const awardsSeen = createAction<{ awardIds: string[] }>('awardsSeen');
export const settingsChanged = createAction<Partial<Settings>>('settingsChanged');
export const timerChanged = createAction<PlayTimer | null>('timerChanged');
export const reminderSnoozed = createAction<Snooze[]>('reminderSnoozed');
export const planRebuilt = createAction<{
  plan: ScheduledNotification[];
  snoozes: Snooze[];
  notificationsGranted: boolean;
}>('planRebuilt');

// Actions that write nothing.

/** Storage now holds exactly this state: after a load, a restore or "Delete all data". */
export const dataLoaded = createAction<LoadedState>('dataLoaded');
export const loadFailed = createAction<'unreadable' | 'unsupportedVersion'>('loadFailed');
export const deviceTimeChanged = createAction<DeviceTime>('deviceTimeChanged');
export const schedulingFinished = createAction<{ hasFailed: boolean }>('schedulingFinished');
export const undoExpired = createAction('undoExpired');
/** `prefill` is null when each of the reminder's cats is deleted, archived or already logged. */
export const reminderPressed = createAction<{ prefill: SessionPrefill | null }>('reminderPressed');
export const reminderPressHandled = createAction('reminderPressHandled');
