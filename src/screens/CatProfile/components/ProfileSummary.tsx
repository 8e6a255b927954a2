import { View } from 'react-native';
import { ToyIcon } from '../../../components/artwork/ToyIcon';
import { Card } from '../../../components/Card/Card';
import { CatAvatar } from '../../../components/Cat/CatAvatar';
import { Columns } from '../../../components/Layout/Columns';
import { Row } from '../../../components/Layout/Row';
import { ProgressRing } from '../../../components/Progress/ProgressRing';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { MAX_FONT_SCALES } from '../../../constants/theme';
import { formatCatTraits } from '../../../domain/cats';
import { calculateGoalProgress } from '../../../domain/dailyGoal';
import { useStoreSelector } from '../../../hooks/store';
import { selectLifetimeSummary, selectTodaySummary } from '../../../redux/selectors/stats';
import type { Cat } from '../../../types/cat';
import { formatCount, formatMinutes, formatNumber } from '../../../utils/textFormats';
import { useStyles } from './ProfileSummary.styles';

export function ProfileSummary({ cat }: { cat: Cat }) {
  const styles = useStyles();
  const todaySummary = useStoreSelector(state => selectTodaySummary(state, cat.id));
  const lifetimeSummary = useStoreSelector(state => selectLifetimeSummary(state, cat.id));
  const tiles = [
    { label: 'Current streak', value: formatCount(todaySummary.streak, 'day') },
    { label: 'Best streak', value: formatCount(lifetimeSummary.bestStreak, 'day') },
    { label: 'Lifetime play', value: formatMinutes(lifetimeSummary.totalMin) },
    { label: 'Sessions', value: formatNumber(lifetimeSummary.sessionCount) },
  ];

  return (
    <View style={styles.container}>
      <Row isSpread style={styles.toys}>
        <ToyIcon toy="wand" size={52} />
        <ToyIcon toy="ball" size={44} />
      </Row>
      <Card style={styles.card}>
        <View style={styles.avatar}>
          <ProgressRing
            fraction={calculateGoalProgress(todaySummary.totalMin, cat.dailyGoalMin).fraction}
            size={124}
            strokeWidth={6}
          >
            <CatAvatar cat={cat} expression="happy" size={104} />
          </ProgressRing>
        </View>
        <View>
          <ThemedText
            role="heading"
            variant="pageTitle"
            maxFontSizeMultiplier={MAX_FONT_SCALES.title}
            isCentered
          >
            {cat.name}
          </ThemedText>
          <ThemedText color="mutedText" isCentered>
            {formatCatTraits(cat)}
          </ThemedText>
          {!cat.archived && (
            <ThemedText variant="detailStrong" color="action" isCentered>
              {todaySummary.totalMin} of {formatMinutes(cat.dailyGoalMin)} today
            </ThemedText>
          )}
        </View>
        <Columns minColumnWidth={115} gap={8}>
          {tiles.map(({ label, value }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              style={styles.tile}
            >
              <ThemedText variant="sectionTitle" isCentered>
                {value}
              </ThemedText>
              <ThemedText variant="detail" color="mutedText" isCentered>
                {label}
              </ThemedText>
            </View>
          ))}
        </Columns>
      </Card>
    </View>
  );
}
