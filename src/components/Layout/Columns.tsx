import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useStyles } from './Layout.styles';

interface Props extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** The narrowest that a child may be at the default text size. It grows with the text size. */
  minColumnWidth: number;
  gap?: number;
  children: ReactNode;
}

/** Lays out children at equal width and height, on as many lines as they need. */
export function Columns({ minColumnWidth, gap = 10, children, ...viewProps }: Props) {
  const styles = useStyles();
  const flexBasis = minColumnWidth * Math.max(1, useWindowDimensions().fontScale);
  return (
    <View {...viewProps} style={[styles.columns, { gap }]}>
      {Children.map(
        children,
        child => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}
