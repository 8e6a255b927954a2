import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../Button/Button';
import { Sheet } from '../Dialog/Sheet';
import { Touchable } from '../Touchable/Touchable';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';
import { useStyles } from './Picker.styles';

interface Props<Value> extends OptionPickerProps<Value> {
  /** The field as it looks while closed. */
  children: ReactNode;
}

/** iOS has only an inline wheel, so the field opens it in a sheet. */
function WheelField<Value extends string | number>({ children, ...pickerProps }: Props<Value>) {
  const { label, value, formatOption, onChange } = pickerProps;
  const [draftValue, setDraftValue] = useState<Value | null>(null);

  function confirmValue(confirmedValue: Value) {
    setDraftValue(null);
    onChange(confirmedValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${formatOption(value)}`}
        onPress={() => setDraftValue(value)}
      >
        {children}
      </Touchable>
      {draftValue !== null && (
        <Sheet title={label} onClose={() => setDraftValue(null)}>
          <OptionPicker<Value> {...pickerProps} value={draftValue} onChange={setDraftValue} />
          <Button label="Done" onPress={() => confirmValue(draftValue)} />
        </Sheet>
      )}
    </>
  );
}

/** Android's picker opens its own dialog, so it is a transparent overlay that handles the press. */
function DropdownField<Value extends string | number>({ children, ...pickerProps }: Props<Value>) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const releasePress = () => setIsPressed(false);
  return (
    <View
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={releasePress}
      onTouchCancel={releasePress}
    >
      <View aria-hidden style={isPressed && styles.pressed}>
        {children}
      </View>
      <OptionPicker {...pickerProps} style={styles.overlay} />
    </View>
  );
}

export function PickerField<Value extends string | number>(props: Props<Value>) {
  return Platform.OS === 'ios' ? <WheelField {...props} /> : <DropdownField {...props} />;
}
