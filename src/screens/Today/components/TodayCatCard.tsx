import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { IconButton } from '../../../components/Button/IconButton';
import { Card } from '../../../components/Card/Card';
import { CatAvatar } from '../../../components/Cat/CatAvatar';
import { CatHeadline } from '../../../components/Cat/CatHeadline';
import { Fill } from '../../../components/Layout/Fill';
import { ProgressRing } from '../../../components/Progress/ProgressRing';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { Touchable } from '../../../components/Touchable/Touchable';
import { calculateGoalProgress } from '../../../domain/dailyGoal';
import { useStoreSelector } from '../../../hooks/store';
import { selectTodaySummary } from '../../../redux/selectors/stats';
import type { Cat } from '../../../types/cat';
import { formatCount, formatMinutes } from '../../../utils/textFormats';
import { useStyles } from './TodayPlayList.styles';

export function TodayCatCard({ cat }: { cat: Cat }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { totalMin, sessionCount, streak } = useStoreSelector(state =>
    selectTodaySummary(state, cat.id),
  );
  const sessionsText = formatCount(sessionCount, 'session');
  const goalFraction = calculateGoalProgress(totalMin, cat.dailyGoalMin).fraction;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${cat.name}, ${totalMin} of ${cat.dailyGoalMin} minutes today, ${sessionsText}, streak ${formatCount(streak, 'day')}`}
        onPress={() => navigation.navigate('CatProfile', { catId: cat.id })}
        style={styles.summary}
      >
        <ProgressRing fraction={goalFraction} size={62} strokeWidth={4}>
          <CatAvatar cat={cat} expression={goalFraction >= 1 ? 'happy' : 'neutral'} size={48} />
        </ProgressRing>
        <Fill>
          <CatHeadline name={cat.name} streak={streak} />
          <ThemedText variant="detail" color="mutedText">
            {sessionCount === 0
              ? 'No play yet today'
              : `${formatMinutes(totalMin)} · ${sessionsText}`}
          </ThemedText>
        </Fill>
      </Touchable>
      <IconButton
        icon={PlusIcon}
        label={`Add a session for ${cat.name}`}
        variant="tinted"
        onPress={() => navigation.navigate('LogSession', { catIds: [cat.id] })}
      />
    </Card>
  );
}
