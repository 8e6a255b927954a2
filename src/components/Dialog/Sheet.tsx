import XIcon from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { usePageInsets } from '../../hooks/usePageInsets';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';
import type { DialogProps } from './Dialog';
import { useStyles } from './Dialog.styles';
import { ModalLayer } from './ModalLayer';

export function Sheet({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  const insets = usePageInsets();
  return (
    <ModalLayer title={title} onClose={onClose} style={styles.sheetLayer}>
      <View style={styles.sheet}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.sheetContent, { paddingBottom: insets.bottom }]}
          keyboardShouldPersistTaps="handled"
        >
          <Row isSpread>
            <ThemedText role="heading" variant="sectionTitle">
              {title}
            </ThemedText>
            <IconButton icon={XIcon} label="Cancel" onPress={onClose} />
          </Row>
          {message !== undefined && <ThemedText color="mutedText">{message}</ThemedText>}
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
