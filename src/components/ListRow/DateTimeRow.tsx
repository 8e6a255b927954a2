import type { LucideIcon } from 'lucide-react-native';
import type { DateTimeDialogProps } from '../Picker/DateTimeDialog';
import { DateTimeField } from '../Picker/DateTimeField';
import { Chevron } from './Chevron';
import { RowContent } from './RowContent';

interface Props extends DateTimeDialogProps {
  icon: LucideIcon;
  valueText: string;
}

export function DateTimeRow({ icon, ...fieldProps }: Props) {
  return (
    <DateTimeField {...fieldProps}>
      <RowContent
        icon={icon}
        title={fieldProps.label}
        value={fieldProps.valueText}
        accessory={<Chevron kind="link" />}
      />
    </DateTimeField>
  );
}
