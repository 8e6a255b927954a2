import { View, type ViewProps } from 'react-native';
import { useStyles } from './Layout.styles';

interface Props extends ViewProps {
  gap?: number;
  /** Moves children that do not fit onto the next line. */
  wraps?: boolean;
  /** The space between wrapped lines. Defaults to `gap`. */
  lineGap?: number;
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
}

export function Row({
  gap = 12,
  wraps = false,
  lineGap = gap,
  isSpread = false,
  style,
  ...viewProps
}: Props) {
  const styles = useStyles();
  const gapStyle = { columnGap: gap, rowGap: lineGap };
  return (
    <View
      {...viewProps}
      style={[styles.row, wraps && styles.wrapping, isSpread && styles.spread, gapStyle, style]}
    />
  );
}
