import ShareIcon from 'lucide-react-native/icons/share';
import { Button } from '../../../components/Button/Button';
import { StepDialog } from '../../../components/Dialog/StepDialog';
import { BackupSummary } from '../../../components/Restore/BackupSummary';
import { describeBackupProblem } from '../../../components/Restore/describeBackupProblem';
import type { BackupFlow } from '../../../hooks/useBackupFlow';

export function BackupDialog({ flow }: { flow: BackupFlow }) {
  const { step, createFile, shareFile, closeDialog } = flow;
  const cancelButton = <Button label="Cancel" variant="link" isCompact onPress={closeDialog} />;

  switch (step.name) {
    case 'idle':
      return null;
    case 'creating':
      return <StepDialog title="Making your backup" fraction={step.fraction} />;
    case 'ready':
      return (
        <StepDialog
          title="Your backup is ready"
          message="Keep it somewhere other than this phone. Anyone with the file can read it."
          onClose={closeDialog}
        >
          <BackupSummary contents={step.file} />
          <Button label="Save or share" icon={ShareIcon} onPress={() => shareFile(step.file)} />
          {cancelButton}
        </StepDialog>
      );
    case 'failed': {
      const cause = step.problem
        ? describeBackupProblem(step.problem)
        : 'Check that this phone has free space, then try again.';
      return (
        <StepDialog
          title="Couldn’t back up"
          message={`${cause} Your diary hasn’t changed.`}
          onClose={closeDialog}
        >
          <Button label="Try again" onPress={createFile} />
          {cancelButton}
        </StepDialog>
      );
    }
  }
}
