import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { usePageInsets } from '../../hooks/usePageInsets';
import { selectReminderPress } from '../../redux/selectors/runtime';
import { useStyles } from './Dialog.styles';

interface Props {
  /** The accessible name. */
  title: string;
  /** Called for a backdrop press, a reminder press, Android's back button and VoiceOver's escape. */
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Covers the screen for as long as it is mounted. */
export function ModalLayer({ title, onClose, style, children }: Props) {
  const styles = useStyles();
  const insets = usePageInsets();

  // On iOS, a modal would stay above the screen that a pressed reminder opens.
  const reminderPress = useStoreSelector(selectReminderPress);
  const closeLayer = useEffectEvent(onClose);
  useEffect(() => {
    if (reminderPress !== null) {
      closeLayer();
    }
  }, [reminderPress]);

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      navigationBarTranslucent
      statusBarTranslucent
      transparent
      onRequestClose={onClose}
    >
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.layer, { paddingTop: insets.top }, style]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        {children}
      </View>
    </Modal>
  );
}
