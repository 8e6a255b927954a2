import { Picker } from '@react-native-picker/picker';
import type { StyleProp, TextStyle } from 'react-native';
import { useStyles } from './Picker.styles';

export interface OptionPickerProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption(option: NoInfer<Value>): string;
  onChange(value: Value): void;
}

export function OptionPicker<Value extends string | number>({
  label,
  options,
  value,
  formatOption,
  onChange,
  style,
}: OptionPickerProps<Value> & { style?: StyleProp<TextStyle> }) {
  const styles = useStyles();
  return (
    <Picker
      accessibilityLabel={`${label}, ${formatOption(value)}`}
      itemStyle={styles.wheelItem}
      prompt={label}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index] ?? value)}
      style={style}
    >
      {options.map(option => (
        <Picker.Item key={option} label={formatOption(option)} value={option} />
      ))}
    </Picker>
  );
}
