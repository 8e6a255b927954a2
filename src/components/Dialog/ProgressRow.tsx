import { Fill } from '../Layout/Fill';
import { Row } from '../Layout/Row';
import { ProgressBar } from '../Progress/ProgressBar';
import { ThemedText } from '../ThemedText/ThemedText';

/** `label` is the accessible name. `fraction` is 0 to 1. */
export function ProgressRow({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Fill>
        <ProgressBar fraction={fraction} />
      </Fill>
      <ThemedText variant="strong">{percent}%</ThemedText>
    </Row>
  );
}
