import { useState } from 'react';
import { Platform } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useServices } from '../../hooks/useServices';
import type { DateTimeInputProps } from '../../types/services/dateTimeInput';
import { Button } from '../Button/Button';
import { Sheet } from '../Dialog/Sheet';

export interface DateTimeDialogProps extends Pick<
  DateTimeInputProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
> {
  label: string;
}

export function DateTimeDialog({
  label,
  value,
  onChange,
  onClose,
  ...inputOptions
}: DateTimeDialogProps & { onClose(): void }) {
  const { DateTimeInput, device } = useServices();
  const { colors, colorScheme } = useAppTheme();
  const [draftValue, setDraftValue] = useState(value);
  const inputProps = {
    ...inputOptions,
    value: draftValue,
    accessibilityLabel: label,
    accentColor: colors.action,
    colorScheme,
    is24Hour: device.uses24HourClock(),
    onDismiss: onClose,
  };

  function confirmValue(confirmedValue: string) {
    onClose();
    onChange(confirmedValue);
  }

  if (Platform.OS === 'android') {
    return <DateTimeInput {...inputProps} onChange={confirmValue} />;
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimeInput {...inputProps} onChange={setDraftValue} />
      <Button label="Done" onPress={() => confirmValue(draftValue)} />
    </Sheet>
  );
}
