import EqualIcon from 'lucide-react-native/icons/equal';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { useStoreSelector } from '../../../hooks/store';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { selectToday } from '../../../redux/selectors/deviceTime';
import { selectWeekChange } from '../../../redux/selectors/stats';
import type { LocalDate } from '../../../types/time';
import { getWeekStart } from '../../../utils/localDates';
import { formatMinutes } from '../../../utils/textFormats';
import { useStyles } from './WeekCard.styles';

function describeChange(changeMin: number, baseline: string) {
  if (changeMin === 0) {
    return { Icon: EqualIcon, text: `Level with ${baseline}` };
  }
  return changeMin > 0
    ? { Icon: TrendingUpIcon, text: `${formatMinutes(changeMin)} up on ${baseline}` }
    : { Icon: TrendingDownIcon, text: `${formatMinutes(-changeMin)} down on ${baseline}` };
}

export function WeekChangeBadge({ weekStart }: { weekStart: LocalDate }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isCurrentWeek = weekStart === getWeekStart(useStoreSelector(selectToday));
  const changeMin = useStoreSelector(state => selectWeekChange(state, weekStart));
  const { Icon, text } = describeChange(changeMin, isCurrentWeek ? 'last week' : 'the week before');
  const color = changeMin > 0 ? 'onTint' : 'mutedText';
  return (
    <Row gap={4} style={[styles.changeBadge, changeMin > 0 && styles.increaseBadge]}>
      <Icon color={colors[color]} size={16} />
      <ThemedText variant="detailStrong" color={color}>
        {text}
      </ThemedText>
    </Row>
  );
}
