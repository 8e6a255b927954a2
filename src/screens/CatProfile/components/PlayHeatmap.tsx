import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { Row } from '../../../components/Layout/Row';
import { Section } from '../../../components/Section/Section';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import type { PlayLevel } from '../../../domain/heatmap';
import { useStoreSelector } from '../../../hooks/store';
import { selectToday } from '../../../redux/selectors/deviceTime';
import { selectHeatmap } from '../../../redux/selectors/stats';
import type { Cat } from '../../../types/cat';
import { formatShortDate } from '../../../utils/dateFormats';
import { formatCount } from '../../../utils/textFormats';
import { useStyles } from './PlayHeatmap.styles';

/** The levels differ in size as well as color. */
function HeatmapCell({ level }: { level: PlayLevel }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, styles[level]]}>
      {level === 'belowGoal' && <View style={styles.dot} />}
    </View>
  );
}

function LegendItem({ level, label }: { level: PlayLevel; label: string }) {
  const styles = useStyles();
  return (
    <Row gap={6}>
      <View style={styles.legendCell}>
        <HeatmapCell level={level} />
      </View>
      <ThemedText variant="detail" color="mutedText">
        {label}
      </ThemedText>
    </Row>
  );
}

export function PlayHeatmap({ cat }: { cat: Cat }) {
  const styles = useStyles();
  const today = useStoreSelector(selectToday);
  const weeks = useStoreSelector(state => selectHeatmap(state, cat));
  const days = weeks.flat();
  const formatDayCount = (level: PlayLevel) =>
    formatCount(days.filter(day => day.level === level).length, 'day');
  const belowGoalLabel = `Some play: ${formatDayCount('belowGoal')}`;
  const goalReachedLabel = `Goal met: ${formatDayCount('goalReached')}`;

  return (
    <Section label={`Last ${weeks.length} weeks`}>
      <Card
        accessible
        role="img"
        aria-label={`Play heatmap. ${belowGoalLabel}. ${goalReachedLabel}.`}
        style={styles.card}
      >
        <Row isSpread>
          <ThemedText variant="caption" color="mutedText">
            {formatShortDate(days[0]?.date ?? today, today)}
          </ThemedText>
          <ThemedText variant="caption" color="mutedText">
            This week
          </ThemedText>
        </Row>
        <View style={styles.grid}>
          {weeks.map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map(({ date, level }) => (
                <HeatmapCell key={date} level={level} />
              ))}
            </View>
          ))}
        </View>
        <Row wraps isSpread gap={4}>
          <LegendItem level="belowGoal" label={belowGoalLabel} />
          <LegendItem level="goalReached" label={goalReachedLabel} />
        </Row>
      </Card>
    </Section>
  );
}
