import { View, type ViewProps } from 'react-native';
import { useStyles } from './Layout.styles';

/** Fills the remaining space on the parent's main axis. */
export function Fill({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.fill, style]} />;
}
