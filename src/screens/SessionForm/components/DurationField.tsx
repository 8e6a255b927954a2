import { useWindowDimensions } from 'react-native';
import { Chip } from '../../../components/Choice/Chip';
import { Row } from '../../../components/Layout/Row';
import { Section } from '../../../components/Section/Section';
import { TextField } from '../../../components/TextField/TextField';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { durationInputSchema } from '../../../domain/inputSchemas';
import { useStyles } from './DurationField.styles';

const PRESET_MINUTES = [5, 10, 15, 20];
const MIN_FIELD_WIDTH = 108;
const MIN_PRESETS_WIDTH = 210;

interface Props {
  text: string;
  error: string | undefined;
  onChange(text: string): void;
}

export function DurationField({ text, error, onChange }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const durationMin = durationInputSchema.safeParse(text).data;
  return (
    <Section label="Minutes" error={error}>
      <Row wraps gap={8}>
        <TextField
          aria-label="Duration in minutes"
          hasError={error !== undefined}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          trailing={
            <ThemedText variant="detailStrong" color="mutedText">
              min
            </ThemedText>
          }
          value={text}
          onChangeText={onChange}
          containerStyle={[styles.stretched, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
          style={styles.input}
        />
        <Row gap={6} style={[styles.stretched, { flexBasis: MIN_PRESETS_WIDTH * fontScale }]}>
          {PRESET_MINUTES.map(minutes => (
            <Chip
              key={minutes}
              aria-label={`${minutes} minutes`}
              label={String(minutes)}
              isSelected={minutes === durationMin}
              onPress={() => onChange(String(minutes))}
              style={styles.stretched}
            />
          ))}
        </Row>
      </Row>
    </Section>
  );
}
