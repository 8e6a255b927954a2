import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { MAX_FONT_SCALES, type ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ThemedText } from '../ThemedText/ThemedText';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './Button.styles';

const CONTENT_COLORS = {
  filled: 'onAction',
  tinted: 'onTint',
  card: 'action',
  link: 'action',
  notice: 'onNotice',
  destructive: 'onError',
  destructiveCard: 'error',
} satisfies Record<string, ColorName>;

interface Props extends Pick<TouchableProps, 'aria-label' | 'disabled' | 'style'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon: Icon,
  isCompact = false,
  isBusy = false,
  style,
  ...touchableProps
}: Props) {
  const styles = useStyles();
  const colorName = CONTENT_COLORS[variant];
  const color = useAppTheme().colors[colorName];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {Icon && !isBusy && <Icon color={color} size={20} strokeWidth={2.4} />}
      <ThemedText
        variant={isCompact ? 'strong' : 'cardTitle'}
        color={colorName}
        maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        isCentered
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}
