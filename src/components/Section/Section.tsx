import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorMessage } from '../ErrorMessage/ErrorMessage';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './Section.styles';

interface Props {
  label: string;
  error?: string;
  children: ReactNode;
}

export function Section({ label, error, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <ThemedText role="heading" variant="label" color="action" style={styles.label}>
        {label}
      </ThemedText>
      {children}
      {error !== undefined && <ErrorMessage message={error} />}
    </View>
  );
}
