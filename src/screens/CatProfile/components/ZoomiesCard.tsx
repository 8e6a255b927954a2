import { Card } from '../../../components/Card/Card';
import { ToyTile } from '../../../components/IconTile/ToyTile';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { TOY_LABELS } from '../../../constants/labels';
import type { ZoomiesToy } from '../../../domain/catSummary';
import { formatCount, formatNumber } from '../../../utils/textFormats';

export function ZoomiesCard({ toy, zoomiesCount, sessionCount }: ZoomiesToy) {
  return (
    <Card accessible>
      <Row>
        <ToyTile toy={toy} />
        <Fill>
          <ThemedText variant="cardTitle">{TOY_LABELS[toy]} gets the most zoomies</ThemedText>
          <ThemedText variant="detail" color="mutedText">
            Full zoomies in {formatNumber(zoomiesCount)} of {formatCount(sessionCount, 'session')}
          </ThemedText>
        </Fill>
      </Row>
    </Card>
  );
}
