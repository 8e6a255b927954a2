import { Fill } from '../Layout/Fill';
import { ThemedText } from '../ThemedText/ThemedText';

export function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <Fill>
      <ThemedText variant="detail" color="mutedText">
        {label}
      </ThemedText>
      <ThemedText variant="cardTitle">{value}</ThemedText>
    </Fill>
  );
}
