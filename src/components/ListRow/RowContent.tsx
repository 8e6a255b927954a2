import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { IconTile } from '../IconTile/IconTile';
import { Fill } from '../Layout/Fill';
import { Row } from '../Layout/Row';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './RowContent.styles';

export interface RowContentProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  value?: string;
}

export function RowContent({
  icon,
  title,
  detail,
  value,
  accessory,
}: RowContentProps & { accessory?: ReactNode }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Row style={styles.row}>
      {!hasLargeText && <IconTile icon={icon} size="small" />}
      <Fill>
        <Row wraps isSpread gap={8} lineGap={0}>
          <ThemedText variant="strong">{title}</ThemedText>
          {value !== undefined && (
            <ThemedText variant="detail" color="mutedText">
              {value}
            </ThemedText>
          )}
        </Row>
        {detail !== undefined && (
          <ThemedText variant="detail" color="mutedText">
            {detail}
          </ThemedText>
        )}
      </Fill>
      {accessory}
    </Row>
  );
}
