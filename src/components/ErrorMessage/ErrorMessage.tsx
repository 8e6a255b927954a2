import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Fill } from '../Layout/Fill';
import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';

export function ErrorMessage({ message }: { message: string }) {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <Row accessible role="alert" gap={6}>
      <CircleAlertIcon color={colors.error} size={18} />
      <Fill>
        <ThemedText variant="detailStrong" color="error">
          {message}
        </ThemedText>
      </Fill>
    </Row>
  );
}
