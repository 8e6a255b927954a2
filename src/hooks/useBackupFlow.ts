import { useState } from 'react';
import { showSuccessToast } from '../components/Toast/showToast';
import { getBackupProblem, type BackupProblem } from '../domain/backup/BackupError';
import { createBackupFile, shareBackupFile, type BackupFile } from '../redux/thunks/backup';
import { useStoreDispatch } from './store';
import { useExclusiveTask } from './useExclusiveTask';

type BackupStep =
  | { name: 'idle' }
  | { name: 'creating'; fraction: number }
  | { name: 'ready'; file: BackupFile }
  /** `problem` is null unless the error is a `BackupError`. */
  | { name: 'failed'; problem: BackupProblem | null };

export type BackupFlow = ReturnType<typeof useBackupFlow>;

/** Drives a `BackupDialog`. */
export function useBackupFlow() {
  const dispatch = useStoreDispatch();
  const [step, setStep] = useState<BackupStep>({ name: 'idle' });

  const closeDialog = () => setStep({ name: 'idle' });
  const showProgress = (fraction: number) => setStep({ name: 'creating', fraction });

  function showFailure(error: unknown) {
    setStep({ name: 'failed', problem: getBackupProblem(error) });
  }

  async function createFile() {
    showProgress(0);
    try {
      setStep({ name: 'ready', file: await dispatch(createBackupFile(showProgress)) });
    } catch (error) {
      showFailure(error);
    }
  }

  /** A cancelled share leaves the dialog open, so the same file can be shared again. */
  async function shareFile(file: BackupFile) {
    try {
      if ((await dispatch(shareBackupFile(file))) === 'shared') {
        closeDialog();
        showSuccessToast('Your diary is backed up');
      }
    } catch (error) {
      showFailure(error);
    }
  }

  return {
    step,
    createFile: useExclusiveTask(createFile),
    shareFile: useExclusiveTask(shareFile),
    closeDialog,
  };
}
