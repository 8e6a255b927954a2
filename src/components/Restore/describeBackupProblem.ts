import {
  JSON_FILE_NAME,
  MAX_ARCHIVE_GIGABYTES,
  MAX_JSON_MEGABYTES,
} from '../../domain/backup/archiveLayout';
import type { BackupProblem, RecordKind, RecordLocation } from '../../domain/backup/BackupError';
import { formatNumber } from '../../utils/textFormats';

const RECORD_LABELS: Record<RecordKind, string> = {
  cat: 'Cat',
  slot: 'Playtime',
  prefs: 'Reminder setting',
  award: 'Sticker',
  session: 'Session',
};

/** "Session 1,204" */
function formatRecord({ kind, index }: RecordLocation): string {
  return `${RECORD_LABELS[kind]} ${formatNumber(index + 1)}`;
}

export function describeBackupProblem(problem: BackupProblem): string {
  switch (problem.code) {
    case 'damagedArchive':
      return 'It isn’t a zip file, or it didn’t finish downloading.';
    case 'extractionFailed':
      return 'It wouldn’t unzip. It may be damaged or have a password, or this phone may be out of space.';
    case 'foreignFile':
      return 'It isn’t a Pouncebook backup. Look for a name that starts with “pouncebook-backup”.';
    case 'multipleBackups':
      return 'It holds more than one backup. Zip just the one you want.';
    case 'unsafePath':
      return 'It points to a file outside the backup, so it isn’t safe to open.';
    case 'jsonTooLarge':
      return `A backup can hold up to ${MAX_JSON_MEGABYTES} MB of sessions and notes, and this one has more.`;
    case 'archiveTooLarge':
      return `A backup can hold up to ${MAX_ARCHIVE_GIGABYTES} GB, and this one has more.`;
    case 'invalidJson':
      return `The diary inside it, ${JSON_FILE_NAME}, is cut short or isn’t JSON in UTF-8.`;
    case 'newerVersion':
      return 'It was made by a newer version of Pouncebook. Update the app to restore it.';
    case 'invalidField': {
      const subject = problem.record ? formatRecord(problem.record) : 'The backup';
      return problem.field === ''
        ? `${subject} can’t be read.`
        : `${subject} has a missing or invalid “${problem.field}”.`;
    }
    case 'duplicateId':
      return `${formatRecord(problem.record)} has the same ID as an earlier one.`;
    case 'missingCat':
      return `${formatRecord(problem.record)} belongs to a cat that isn’t in the backup.`;
  }
}
