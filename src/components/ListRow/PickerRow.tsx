import type { LucideIcon } from 'lucide-react-native';
import type { OptionPickerProps } from '../Picker/OptionPicker';
import { PickerField } from '../Picker/PickerField';
import { Chevron } from './Chevron';
import { RowContent } from './RowContent';

export function PickerRow<Value extends string | number>({
  icon,
  ...pickerProps
}: OptionPickerProps<Value> & { icon: LucideIcon }) {
  const { label, value, formatOption } = pickerProps;
  return (
    <PickerField {...pickerProps}>
      <RowContent
        icon={icon}
        title={label}
        value={formatOption(value)}
        accessory={<Chevron kind="link" />}
      />
    </PickerField>
  );
}
