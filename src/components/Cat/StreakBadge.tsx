import FlameIcon from 'lucide-react-native/icons/flame';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatCount } from '../../utils/textFormats';
import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './Cat.styles';

export function StreakBadge({ streak }: { streak: number }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = streak > 0 ? 'onNotice' : 'mutedText';
  return (
    <Row gap={3} style={[styles.streakBadge, streak > 0 && styles.activeStreakBadge]}>
      <FlameIcon color={colors[color]} size={15} strokeWidth={2.4} />
      <ThemedText variant="detailStrong" color={color}>
        {formatCount(streak, 'day')}
      </ThemedText>
    </Row>
  );
}
