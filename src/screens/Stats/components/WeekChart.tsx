import { Canvas, Group, RoundedRect } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Choice } from '../../../components/Choice/Choice';
import { Fill } from '../../../components/Layout/Fill';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { MAX_FONT_SCALES } from '../../../constants/theme';
import type { DayStats } from '../../../domain/weekStats';
import { useAnimatedFraction } from '../../../hooks/useAnimatedFraction';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import type { Cat } from '../../../types/cat';
import type { LocalDate } from '../../../types/time';
import { formatLongDate, formatWallClock } from '../../../utils/dateFormats';
import { describeDayMinutes, layOutBars } from '../chartData';
import { useStyles } from './WeekChart.styles';

const PLOT_HEIGHT = 132;
const BAR_RADIUS = 4;
const GRID_LINE_FRACTIONS = [0, 0.5, 1];

interface Props {
  cats: Cat[];
  days: DayStats[];
  today: LocalDate;
  selectedDate: LocalDate | null;
  onSelect(date: LocalDate): void;
}

/** Skia draws the bars. The labels are native text, because Skia on Android lacks bundled fonts. */
export function WeekChart({ cats, days, today, selectedDate, onSelect }: Props) {
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth(288);
  const plotSize = { width, height: PLOT_HEIGHT };
  const { bars, axisMaxMinutes } = layOutBars(days, cats, plotSize);
  const barScale = useAnimatedFraction(1);
  const transform = useDerivedValue(() => [{ scaleY: barScale.get() }]);

  return (
    <View style={styles.chart}>
      {GRID_LINE_FRACTIONS.map(fraction => (
        <View
          key={fraction}
          aria-hidden
          style={[styles.gridRow, { top: PLOT_HEIGHT * (1 - fraction) }]}
        >
          <ThemedText
            variant="caption"
            color="mutedText"
            maxFontSizeMultiplier={MAX_FONT_SCALES.grid}
            style={styles.axisLabel}
          >
            {axisMaxMinutes * fraction}
          </ThemedText>
          <Fill style={styles.gridLine} />
        </View>
      ))}
      <View
        role="radiogroup"
        aria-label="Minutes per day"
        onLayout={onLayout}
        style={styles.columns}
      >
        {days.map(day => (
          <Choice
            key={day.date}
            aria-label={`${formatLongDate(day.date, today)}: ${describeDayMinutes(day, cats)}`}
            isSelected={day.date === selectedDate}
            onPress={() => onSelect(day.date)}
            style={[
              styles.column,
              day.date === selectedDate && styles.selectedColumn,
              { paddingTop: PLOT_HEIGHT },
            ]}
          >
            <ThemedText
              variant="caption"
              color="mutedText"
              maxFontSizeMultiplier={MAX_FONT_SCALES.grid}
              style={[styles.dayLabel, day.date === today && styles.todayLabel]}
            >
              {formatWallClock(day.date, 'ddd')}
            </ThemedText>
          </Choice>
        ))}
        <View aria-hidden style={styles.plot}>
          <Canvas style={plotSize}>
            <Group origin={{ x: 0, y: PLOT_HEIGHT }} transform={transform}>
              {bars.map(({ key, ...bar }) => (
                <RoundedRect key={key} {...bar} r={Math.min(BAR_RADIUS, bar.height / 4)} />
              ))}
            </Group>
          </Canvas>
        </View>
      </View>
    </View>
  );
}
