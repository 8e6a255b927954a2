import type { ReactNode } from 'react';
import { ThemedText } from '../ThemedText/ThemedText';
import { Choice, type ChoiceProps } from './Choice';
import { useStyles } from './OptionTile.styles';

interface Props extends ChoiceProps {
  label?: string;
  children?: ReactNode;
}

export function OptionTile({ label, children, style, ...choiceProps }: Props) {
  const styles = useStyles();
  const { isSelected } = choiceProps;
  return (
    <Choice {...choiceProps} style={[styles.tile, isSelected && styles.selected, style]}>
      {children}
      {label !== undefined && (
        <ThemedText variant="detailStrong" color={isSelected ? 'onTint' : 'text'} isCentered>
          {label}
        </ThemedText>
      )}
    </Choice>
  );
}
