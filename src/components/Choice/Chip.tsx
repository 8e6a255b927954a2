import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './Chip.styles';
import { Choice, type ChoiceProps } from './Choice';

interface Props extends ChoiceProps {
  label: string;
  icon?: LucideIcon;
  avatar?: ReactNode;
}

export function Chip({ label, icon: Icon, avatar, style, ...choiceProps }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = choiceProps.isSelected ? 'onAction' : 'text';
  return (
    <Choice
      {...choiceProps}
      style={[
        styles.chip,
        avatar !== undefined && styles.withAvatar,
        choiceProps.isSelected && styles.selected,
        style,
      ]}
    >
      {avatar}
      {Icon && <Icon color={colors[color]} size={18} />}
      <ThemedText variant="strong" color={color}>
        {label}
      </ThemedText>
    </Choice>
  );
}
