import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useStyles } from './ThemedText.styles';

interface Props extends TextProps {
  variant?: Exclude<keyof ReturnType<typeof useStyles>, 'base' | 'centered'>;
  color?: ColorName;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}
