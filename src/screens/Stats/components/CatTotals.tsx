import { CatAvatar } from '../../../components/Cat/CatAvatar';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ProgressBar } from '../../../components/Progress/ProgressBar';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import type { PlayTotals } from '../../../domain/weekStats';
import type { Cat } from '../../../types/cat';
import { formatMinutes } from '../../../utils/textFormats';
import { getChartColor } from '../chartData';
import { useStyles } from './CatTotals.styles';

/** The weekly total of each cat. Its bars are also the chart's legend. */
export function CatTotals({
  cats,
  minutesByCat,
}: { cats: Cat[] } & Pick<PlayTotals, 'minutesByCat'>) {
  const styles = useStyles();
  const maxMinutes = Math.max(1, ...Object.values(minutesByCat));
  return cats.map(cat => {
    const minutes = minutesByCat[cat.id] ?? 0;
    return (
      <Row
        key={cat.id}
        accessible
        role="group"
        aria-label={`${cat.name}: ${formatMinutes(minutes)}`}
        gap={10}
      >
        <CatAvatar cat={cat} size={36} />
        <Fill style={styles.total}>
          <Row wraps isSpread gap={4}>
            <ThemedText variant="strong">{cat.name}</ThemedText>
            <ThemedText variant="strong">{formatMinutes(minutes)}</ThemedText>
          </Row>
          <ProgressBar fraction={minutes / maxMinutes} color={getChartColor(cat)} />
        </Fill>
      </Row>
    );
  });
}
