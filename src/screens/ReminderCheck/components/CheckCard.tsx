import CheckIcon from 'lucide-react-native/icons/check';
import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';

const STATUS_TILES = {
  passed: { icon: CheckIcon, color: 'tint' },
  failed: { icon: TriangleAlertIcon, color: 'notice' },
  advisory: { icon: InfoIcon, color: 'night' },
} as const;

interface Props {
  status: keyof typeof STATUS_TILES;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function CheckCard({ status, title, message, action }: Props) {
  return (
    <Card>
      <Row accessible>
        <IconTile {...STATUS_TILES[status]} size="small" />
        <Fill>
          <ThemedText variant="strong">{title}</ThemedText>
          <ThemedText variant="detail" color="mutedText">
            {message}
          </ThemedText>
        </Fill>
      </Row>
      {action && <Button {...action} variant="tinted" isCompact />}
    </Card>
  );
}
