import { useWindowDimensions } from 'react-native';
import { TextField } from '../../../components/TextField/TextField';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { countCharacters } from '../../../domain/inputSchemas';
import { useStyles } from './NoteField.styles';

const MIN_FIELD_WIDTH = 170;
const COUNTER_THRESHOLD = MAX_NOTE_LENGTH - 100;

interface Props {
  placeholder: string;
  note: string;
  onChange(note: string): void;
}

/** Has no `maxLength`, which would silently cut pasted text and can split an emoji. */
export function NoteField({ placeholder, note, onChange }: Props) {
  const styles = useStyles();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const characterCount = countCharacters(note);
  const isTooLong = characterCount > MAX_NOTE_LENGTH;
  const counter = (
    <ThemedText variant="caption" color={isTooLong ? 'error' : 'mutedText'} style={styles.counter}>
      {characterCount}/{MAX_NOTE_LENGTH}
    </ThemedText>
  );
  return (
    <TextField
      aria-label="Note"
      hasError={isTooLong}
      multiline
      placeholder={placeholder}
      trailing={characterCount >= COUNTER_THRESHOLD && counter}
      value={note}
      onChangeText={onChange}
      containerStyle={[styles.field, { flexBasis }]}
      style={styles.input}
    />
  );
}
