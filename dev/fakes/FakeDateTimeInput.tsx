import { useState } from 'react';
import { TextInput } from 'react-native';
import { z } from 'zod';
import type { DateTimeInputProps } from '../../src/types/services/dateTimeInput';
import { useStyles } from './FakeDateTimeInput.styles';

function isValidValue(text: string, props: DateTimeInputProps): boolean {
  if (props.mode === 'time') {
    return z.iso.time({ precision: -1 }).safeParse(text).success;
  }
  const { minimumDate = text, maximumDate = text } = props;
  return z.iso.date().safeParse(text).success && text >= minimumDate && text <= maximumDate;
}

/** A text field in place of the system picker. Like the picker, it reports only valid values. */
export function FakeDateTimeInput(props: DateTimeInputProps) {
  const styles = useStyles();
  const [text, setText] = useState(props.value);

  function handleChangeText(nextText: string) {
    setText(nextText);
    if (isValidValue(nextText, props)) {
      props.onChange(nextText);
    }
  }

  return (
    <TextInput
      accessibilityLabel={props.accessibilityLabel}
      value={text}
      onChangeText={handleChangeText}
      placeholder={props.mode === 'time' ? 'HH:mm' : 'YYYY-MM-DD'}
      placeholderTextColor={styles.placeholder.color}
      style={[styles.input, !isValidValue(text, props) && styles.invalidInput]}
    />
  );
}
