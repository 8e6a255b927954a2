import { View, type ViewProps } from 'react-native';
import { useStyles } from './Layout.styles';

/** Takes the space that its siblings leave. */
export function Fill({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.fill, style]} />;
}
