import { useServices } from '../../hooks/useServices';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';

export interface ChoiceProps extends Pick<TouchableProps, 'aria-label' | 'style'> {
  role?: 'radio' | 'checkbox' | 'switch';
  isSelected: boolean;
  onPress(): void;
}

/** The base of every control that can be selected: its checked state and a selection haptic. */
export function Choice({
  role = 'radio',
  isSelected,
  onPress,
  ...touchableProps
}: ChoiceProps & Pick<TouchableProps, 'children'>) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable {...touchableProps} role={role} aria-checked={isSelected} onPress={handlePress} />
  );
}
