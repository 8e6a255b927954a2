import { View, type ViewProps } from 'react-native';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Card.styles';

interface Props extends Pick<
  ViewProps,
  'accessible' | 'aria-label' | 'children' | 'role' | 'style'
> {
  /** Makes the whole card a button. */
  onPress?(): void;
  /** Reduces the vertical padding for children that are list rows. */
  hasListRows?: boolean;
}

export function Card({ onPress, hasListRows = false, style, ...viewProps }: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, hasListRows && styles.rowGroup, style];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}
