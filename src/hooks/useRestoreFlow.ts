import { noop } from 'es-toolkit/function';
import { useState } from 'react';
import { showSuccessToast } from '../components/Toast/showToast';
import { getBackupProblem, type BackupProblem } from '../domain/backup/BackupError';
import { selectSettings } from '../redux/selectors/settings';
import { promptForNotifications } from '../redux/thunks/notificationPermission';
import { cancelRestore, pickBackupFile, restoreBackup, stageBackup } from '../redux/thunks/restore';
import type { ExtractedBackup } from '../storage/backupArchive';
import { useAppStore } from './store';
import { useExclusiveTask } from './useExclusiveTask';

type RestoreStep =
  | { name: 'idle' }
  | { name: 'checking' | 'restoring'; fraction: number }
  | { name: 'confirming'; extractedBackup: ExtractedBackup }
  /** `problem` is null unless the error is a `BackupError`. */
  | { name: 'failed'; problem: BackupProblem | null };

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

/** Drives a `RestoreDialog`. Needs no navigator, because none exists while storage is unreadable. */
export function useRestoreFlow(onRestored?: () => void) {
  const { dispatch, getState } = useAppStore();
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });
  const [isPicking, setIsPicking] = useState(false);

  function startProgress(name: 'checking' | 'restoring') {
    setStep({ name, fraction: 0 });
    return (fraction: number) => setStep({ name, fraction });
  }

  function showFailure(error: unknown) {
    setStep({ name: 'failed', problem: getBackupProblem(error) });
  }

  async function pickFile() {
    setIsPicking(true);
    try {
      const archivePath = await dispatch(pickBackupFile()).finally(() => setIsPicking(false));
      if (archivePath !== null) {
        const extractedBackup = await dispatch(stageBackup(archivePath, startProgress('checking')));
        setStep({ name: 'confirming', extractedBackup });
      }
    } catch (error) {
      showFailure(error);
    }
  }

  async function confirmRestore(extractedBackup: ExtractedBackup) {
    try {
      await dispatch(restoreBackup(extractedBackup, startProgress('restoring')));
    } catch (error) {
      showFailure(error);
      return;
    }
    setStep({ name: 'idle' });
    showSuccessToast('Your diary is restored');
    onRestored?.();
    // A restore bypasses onboarding's permission step. If this prompt fails, Today shows a banner.
    if (!selectSettings(getState()).notificationsRequested) {
      await dispatch(promptForNotifications()).catch(noop);
    }
  }

  function closeDialog() {
    setStep({ name: 'idle' });
    if (step.name === 'confirming') {
      dispatch(cancelRestore());
    }
  }

  return {
    step,
    isPicking,
    pickFile: useExclusiveTask(pickFile),
    confirmRestore: useExclusiveTask(confirmRestore),
    closeDialog,
  };
}
