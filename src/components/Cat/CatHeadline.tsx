import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';
import { StreakBadge } from './StreakBadge';

/** A cat's name with its streak beside it. */
export function CatHeadline({ name, streak }: { name: string; streak: number }) {
  return (
    <Row wraps gap={8} lineGap={2}>
      <ThemedText variant="cardTitle">{name}</ThemedText>
      <StreakBadge streak={streak} />
    </Row>
  );
}
