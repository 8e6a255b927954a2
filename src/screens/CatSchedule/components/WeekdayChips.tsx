import { xor } from 'es-toolkit/array';
import { View } from 'react-native';
import { Choice } from '../../../components/Choice/Choice';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { MAX_FONT_SCALES } from '../../../constants/theme';
import { WEEKDAYS } from '../../../constants/weekdays';
import type { Weekday } from '../../../types/time';
import { useStyles } from './WeekdayChips.styles';

interface Props {
  slotLabel: string;
  weekdays: Weekday[];
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayChips({ slotLabel, weekdays, onChange }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {WEEKDAYS.map(({ weekday, name }) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Choice
            key={weekday}
            role="checkbox"
            aria-label={`${slotLabel}, ${name}`}
            isSelected={isSelected}
            onPress={() => onChange(xor(weekdays, [weekday]).sort())}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <ThemedText
                variant="strong"
                color={isSelected ? 'onTint' : 'mutedText'}
                maxFontSizeMultiplier={MAX_FONT_SCALES.grid}
              >
                {name[0]}
              </ThemedText>
            </View>
          </Choice>
        );
      })}
    </View>
  );
}
