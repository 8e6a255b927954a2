import { useContext, useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { FieldFocusContext } from '../../context/FieldFocusContext';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useStyles } from './TextField.styles';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  'aria-label': string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  hasError = false,
  leading,
  trailing,
  containerStyle,
  style,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const { colors, colorScheme } = useAppTheme();
  const reportFocus = useContext(FieldFocusContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean) {
    setIsFocused(hasFocus);
    reportFocus(hasFocus ? fieldRef.current : null);
  }

  return (
    <View
      ref={fieldRef}
      style={[
        styles.field,
        isFocused && styles.focused,
        hasError && styles.invalid,
        containerStyle,
      ]}
    >
      {leading}
      <TextInput
        {...inputProps}
        cursorColor={colors.action}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.mutedText}
        selectionColor={colors.indicator}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}
