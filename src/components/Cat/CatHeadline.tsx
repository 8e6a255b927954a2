import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './Cat.styles';
import { StreakBadge } from './StreakBadge';

/** A cat's name with its streak beside it. */
export function CatHeadline({ name, streak }: { name: string; streak: number }) {
  const styles = useStyles();
  return (
    <Row wraps gap={2} style={styles.headline}>
      <ThemedText variant="cardTitle">{name}</ThemedText>
      <StreakBadge streak={streak} />
    </Row>
  );
}
