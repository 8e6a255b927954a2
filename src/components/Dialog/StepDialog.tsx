import { noop } from 'es-toolkit/function';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Dialog, type DialogProps } from './Dialog';
import { ProgressRow } from './ProgressRow';

interface Props extends Omit<DialogProps, 'onClose'> {
  /** The progress, 0 to 1, of a step that is running. */
  fraction?: number;
  /** Omitted for a step that cannot be cancelled. */
  onClose?(): void;
}

/**
 * One dialog for every step of a flow, so that its native modal stays mounted: iOS can drop a modal
 * that is presented while another is still animating.
 */
export function StepDialog({ title, message, fraction, onClose = noop, children }: Props) {
  useAnnouncement(title);
  return fraction === undefined ? (
    <Dialog title={title} message={message} onClose={onClose}>
      {children}
    </Dialog>
  ) : (
    <Dialog title={title} message="Keep Pouncebook open for a moment." onClose={onClose}>
      <ProgressRow label={title} fraction={fraction} />
    </Dialog>
  );
}
