import { View } from 'react-native';
import { BlinkingMascot } from '../../../components/Cat/BlinkingMascot';
import { ElapsedTime } from '../../../components/ElapsedTime/ElapsedTime';
import { ProgressRing } from '../../../components/Progress/ProgressRing';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { MINUTE_MS } from '../../../constants/durations';
import { MAX_FONT_SCALES } from '../../../constants/theme';
import { calculateGoalProgress } from '../../../domain/dailyGoal';
import { getElapsedMs } from '../../../domain/playTimer';
import { useStoreSelector } from '../../../hooks/store';
import { useClockValue } from '../../../hooks/useClockValue';
import { useIsSmallScreen } from '../../../hooks/useIsSmallScreen';
import { selectTodaySummary } from '../../../redux/selectors/stats';
import type { Cat } from '../../../types/cat';
import type { PlayTimer } from '../../../types/playTimer';
import { formatMinutes } from '../../../utils/textFormats';
import { useStyles } from './GoalRing.styles';

/** Shows today's logged minutes plus the timer against the daily goal of `cat`. */
export function GoalRing({ cat, timer }: { cat: Cat; timer: PlayTimer }) {
  const styles = useStyles();
  const ringSize = useIsSmallScreen() ? 190 : 280;
  const loggedMin = useStoreSelector(state => selectTodaySummary(state, cat.id).totalMin);
  const elapsedMin = useClockValue(now => getElapsedMs(timer, now) / MINUTE_MS);
  const { fraction, remainingMin } = calculateGoalProgress(
    loggedMin + elapsedMin,
    cat.dailyGoalMin,
  );
  const isPaused = timer.resumedAt === null;
  const goalText =
    remainingMin > 0
      ? `${formatMinutes(remainingMin)} to ${cat.name}’s daily goal`
      : `${cat.name} reached today’s goal`;

  return (
    <View style={styles.container}>
      <ProgressRing fraction={fraction} size={ringSize} strokeWidth={14}>
        <BlinkingMascot
          coat={cat.coat}
          expression={isPaused ? 'neutral' : 'zoomies'}
          size={ringSize - 50}
        />
      </ProgressRing>
      <ElapsedTime
        role="timer"
        timer={timer}
        variant="timer"
        maxFontSizeMultiplier={MAX_FONT_SCALES.grid}
        color={isPaused ? 'mutedText' : 'text'}
        style={styles.digits}
      />
      <ThemedText color="mutedText" isCentered>
        {isPaused ? `Paused · ${goalText}` : goalText}
      </ThemedText>
    </View>
  );
}
