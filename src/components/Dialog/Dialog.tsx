import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './Dialog.styles';
import { ModalLayer } from './ModalLayer';

export interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  return (
    <ModalLayer title={title} onClose={onClose} style={styles.dialogLayer}>
      <View style={styles.dialog}>
        <ScrollView
          bounces={false}
          contentContainerStyle={styles.dialogContent}
          keyboardShouldPersistTaps="handled"
        >
          <ThemedText role="heading" variant="sectionTitle">
            {title}
          </ThemedText>
          {message !== undefined && (
            <ThemedText color="mutedText" style={styles.message}>
              {message}
            </ThemedText>
          )}
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
