import { useRestoreFlow } from '../../hooks/useRestoreFlow';
import { Button } from '../Button/Button';
import { RestoreDialog } from './RestoreDialog';

export function RestoreButton({ onRestored }: { onRestored?(): void }) {
  const flow = useRestoreFlow(onRestored);
  return (
    <>
      <Button
        label="Restore from a backup"
        variant="link"
        isCompact
        isBusy={flow.isPicking}
        onPress={flow.pickFile}
      />
      <RestoreDialog flow={flow} />
    </>
  );
}
