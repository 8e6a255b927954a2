import { useState, type ReactNode } from 'react';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { DateTimeDialog, type DateTimeDialogProps } from './DateTimeDialog';

interface Props extends DateTimeDialogProps, Pick<TouchableProps, 'style'> {
  /** The formatted `value`, for the accessible name. */
  valueText: string;
  /** The field as it looks while closed. */
  children: ReactNode;
}

export function DateTimeField({ valueText, style, children, ...dialogProps }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${dialogProps.label}, ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {children}
      </Touchable>
      {isOpen && <DateTimeDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
