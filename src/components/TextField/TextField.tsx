import { useState, type ReactNode } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Row } from '../Layout/Row';
import { useStyles } from './TextField.styles';

interface Props extends TextInputProps {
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
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const { colors, colorScheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap={6}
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
        selectionColor={colors.indicator}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.mutedText}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </Row>
  );
}
