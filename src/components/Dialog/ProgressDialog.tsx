import { noop } from 'es-toolkit/function';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Fill } from '../Layout/Fill';
import { Row } from '../Layout/Row';
import { ProgressBar } from '../Progress/ProgressBar';
import { ThemedText } from '../ThemedText/ThemedText';
import { Dialog } from './Dialog';

/** Blocks the screen during a task that cannot be cancelled. `fraction` is 0 to 1. */
export function ProgressDialog({ title, fraction }: { title: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  useAnnouncement(title);
  return (
    <Dialog title={title} message="Keep Pouncebook open for a moment." onClose={noop}>
      <Row
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Fill>
          <ProgressBar fraction={fraction} />
        </Fill>
        <ThemedText variant="strong">{percent}%</ThemedText>
      </Row>
    </Dialog>
  );
}
