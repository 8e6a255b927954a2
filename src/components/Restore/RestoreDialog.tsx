import { useStoreSelector } from '../../hooks/store';
import type { RestoreFlow } from '../../hooks/useRestoreFlow';
import { Button } from '../Button/Button';
import { StepDialog } from '../Dialog/StepDialog';
import { BackupSummary } from './BackupSummary';
import { describeBackupProblem } from './describeBackupProblem';
import { describeReplacedData } from './describeReplacedData';

export function RestoreDialog({ flow }: { flow: RestoreFlow }) {
  const { step, pickFile, confirmRestore, closeDialog } = flow;
  const replacementWarning = useStoreSelector(state =>
    step.name === 'confirming' ? describeReplacedData(state, step.extractedBackup.backup) : null,
  );
  const cancelButton = <Button label="Cancel" variant="link" isCompact onPress={closeDialog} />;

  switch (step.name) {
    case 'idle':
      return null;
    case 'checking':
      return <StepDialog title="Checking your backup" fraction={step.fraction} />;
    case 'restoring':
      return <StepDialog title="Restoring your diary" fraction={step.fraction} />;
    case 'confirming':
      return (
        <StepDialog
          title="Restore this backup?"
          message={replacementWarning ?? 'Your playtimes, stickers and settings come back too.'}
          onClose={closeDialog}
        >
          <BackupSummary contents={step.extractedBackup} />
          <Button
            label={replacementWarning ? 'Replace and restore' : 'Restore'}
            variant={replacementWarning ? 'destructive' : 'filled'}
            onPress={() => confirmRestore(step.extractedBackup)}
          />
          {cancelButton}
        </StepDialog>
      );
    case 'failed': {
      const cause = step.problem
        ? describeBackupProblem(step.problem)
        : 'Pouncebook couldn’t read or save on this phone. Check that it has free space, then try again.';
      return (
        <StepDialog
          title="Couldn’t restore"
          message={`${cause} Nothing on this phone has changed.`}
          onClose={closeDialog}
        >
          <Button label="Choose a file" isBusy={flow.isPicking} onPress={pickFile} />
          {cancelButton}
        </StepDialog>
      );
    }
  }
}
