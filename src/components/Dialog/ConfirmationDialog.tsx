import { Button } from '../Button/Button';
import { Dialog, type DialogProps } from './Dialog';

interface Props extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

/** Asks before a destructive action. `children` can offer details or a safer alternative. */
export function ConfirmationDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  children,
  ...dialogProps
}: Props) {
  return (
    <Dialog {...dialogProps}>
      {children}
      <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      <Button label={cancelLabel} variant="link" isCompact onPress={dialogProps.onClose} />
    </Dialog>
  );
}
