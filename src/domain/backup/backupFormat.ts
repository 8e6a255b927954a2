import { pick } from 'es-toolkit/object';
import { EMPTY_DATA } from '../../constants/defaults';
import type { AppData } from '../../types/appData';
import type { Session } from '../../types/session';
import type { Settings } from '../../types/settings';
import type { IsoDateTime, LocalMonth } from '../../types/time';
import { portableSettingsSchema, type PortableSettings } from '../recordSchemas';
import { listAllSessions } from '../sessionQueries';
import { groupSessionsByMonth } from '../sessionsByMonth';

export const BACKUP_FORMAT = 'pouncebook-backup';
export const BACKUP_VERSION = 1;

/** The JSON document in a backup archive. */
export interface Backup extends Pick<AppData, 'cats' | 'slots' | 'prefs' | 'awards'> {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  createdAt: IsoDateTime;
  /** Months that could not be read when the backup was made, so `sessions` lacks their play. */
  unreadableMonths: LocalMonth[];
  settings: PortableSettings;
  sessions: Session[];
}

export function buildBackup(
  data: AppData,
  createdAt: IsoDateTime,
  unreadableMonths: LocalMonth[],
): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    unreadableMonths,
    settings: portableSettingsSchema.parse(data.settings),
    ...pick(data, ['cats', 'slots', 'prefs', 'awards']),
    sessions: listAllSessions(data.sessionsByMonth),
  };
}

/** Keeps the notification permission in `deviceSettings`. Snoozes, plan and timer start empty. */
export function buildRestoredData(backup: Backup, deviceSettings: Settings): AppData {
  return {
    ...EMPTY_DATA,
    ...pick(backup, ['cats', 'slots', 'prefs', 'awards']),
    settings: {
      ...deviceSettings,
      ...backup.settings,
      onboardingCompleted: true,
      lastBackupAt: backup.createdAt,
    },
    sessionsByMonth: groupSessionsByMonth(backup.sessions),
  };
}

/** Counts the sessions of `data` that restoring `backup` would remove. */
export function countLostSessions(data: AppData, backup: Backup): number {
  const backedUpIds = new Set(backup.sessions.map(({ id }) => id));
  return listAllSessions(data.sessionsByMonth).filter(({ id }) => !backedUpIds.has(id)).length;
}
