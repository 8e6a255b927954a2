import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import Toast from 'react-native-toast-message';
import { MAX_FONT_SCALES } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Button } from '../Button/Button';
import { Fill } from '../Layout/Fill';
import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './Toast.styles';

export interface MessageToastProps {
  message: string;
  isError: boolean;
  action?: { label: string; onPress(): void };
}

export function MessageToast({ message, isError, action }: MessageToastProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const Icon = isError ? CircleAlertIcon : CircleCheckIcon;
  const color = isError ? 'onError' : 'page';
  useAnnouncement(message);

  function runAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row style={[styles.toast, isError && styles.errorToast]}>
      <Icon color={colors[color]} />
      <Fill accessible role="alert">
        <ThemedText maxFontSizeMultiplier={MAX_FONT_SCALES.pinned} variant="strong" color={color}>
          {message}
        </ThemedText>
      </Fill>
      {action && <Button label={action.label} variant="tinted" isCompact onPress={runAction} />}
    </Row>
  );
}
