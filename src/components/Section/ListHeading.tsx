import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';

interface Props {
  title: string;
  summary: string;
  variant?: 'sectionTitle' | 'cardTitle';
}

export function ListHeading({ title, summary, variant = 'sectionTitle' }: Props) {
  return (
    <Row accessible role="heading" aria-label={`${title}, ${summary}`} wraps isSpread gap={4}>
      <ThemedText variant={variant}>{title}</ThemedText>
      <ThemedText variant="detail" color="mutedText">
        {summary}
      </ThemedText>
    </Row>
  );
}
