export type RecordKind = 'cat' | 'slot' | 'prefs' | 'award' | 'session';

export interface RecordLocation {
  kind: RecordKind;
  index: number;
}

export type BackupProblem =
  | { code: 'damagedArchive' }
  | { code: 'extractionFailed' }
  | { code: 'foreignFile' }
  | { code: 'multipleBackups' }
  | { code: 'unsafePath' }
  | { code: 'jsonTooLarge' }
  | { code: 'archiveTooLarge' }
  | { code: 'invalidJson' }
  | { code: 'newerVersion' }
  | { code: 'invalidField'; field: string; record?: RecordLocation }
  | { code: 'duplicateId'; record: RecordLocation }
  | { code: 'missingCat'; record: RecordLocation };

/** A backup cannot be restored, for a reason that the owner can be told. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Invalid backup: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

export function getBackupProblem(error: unknown): BackupProblem | null {
  return error instanceof BackupError ? error.problem : null;
}
