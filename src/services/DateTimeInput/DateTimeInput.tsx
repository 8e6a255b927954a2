import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimeInputProps } from '../../types/services/dateTimeInput';
import { styles } from './DateTimeInput.styles';
import { toInputValue, toPickerOptions } from './pickerValues';

/** The library's own component reopens the dialog, and resets it, whenever a callback changes. */
function AndroidDialog(props: DateTimeInputProps) {
  const { mode, is24Hour, onChange, onDismiss } = props;
  const handleConfirm = useEffectEvent((date: Date) => onChange(toInputValue(date, mode)));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerOptions(props),
      is24Hour,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** iOS has no `is24Hour` option. The picker reads the device's setting itself. */
function IosSpinner(props: DateTimeInputProps) {
  const { mode, accessibilityLabel, colorScheme, accentColor, onChange } = props;
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      display="spinner"
      themeVariant={colorScheme}
      accentColor={accentColor}
      accessibilityLabel={accessibilityLabel}
      style={styles.spinner}
      onValueChange={(_event, date) => onChange(toInputValue(date, mode))}
    />
  );
}

export const DateTimeInput = Platform.OS === 'android' ? AndroidDialog : IosSpinner;
