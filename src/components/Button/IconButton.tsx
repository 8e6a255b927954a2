import type { LucideIcon } from 'lucide-react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './IconButton.styles';

interface Props {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: 'card' | 'tinted' | 'plain';
  disabled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, variant = 'card', disabled }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        color={variant === 'tinted' ? colors.onTint : colors.text}
        size={22}
        strokeWidth={2.2}
      />
    </Touchable>
  );
}
