import { View } from 'react-native';
import { StickerBadge } from '../../../components/artwork/StickerBadge';
import { Card } from '../../../components/Card/Card';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ProgressBar } from '../../../components/Progress/ProgressBar';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { STICKER_LABELS, TOY_LABELS } from '../../../constants/labels';
import { NIGHT_END, NIGHT_START } from '../../../domain/stickers';
import { useStoreSelector } from '../../../hooks/store';
import { selectStickerProgress, selectUnusedToys } from '../../../redux/selectors/awards';
import { selectIs24Hour, selectTimeZone, selectToday } from '../../../redux/selectors/deviceTime';
import type { StickerAward, StickerKey } from '../../../types/sticker';
import { formatHour, formatShortDate } from '../../../utils/dateFormats';
import { formatList } from '../../../utils/textFormats';
import { toLocalDate } from '../../../utils/timeZones';
import { useStyles } from './StickerCard.styles';

interface Props {
  catId: string;
  stickerKey: StickerKey;
  award: StickerAward | undefined;
}

function describeCriteria(stickerKey: StickerKey, is24Hour: boolean): string {
  const descriptions: Record<StickerKey, string> = {
    firstPounce: 'Log a first session',
    nightOwl: `Play ${formatHour(NIGHT_START, is24Hour)} to ${formatHour(NIGHT_END, is24Hour)}`,
    weekWarrior: 'Play 7 days in a row',
    wandWizard: '10 wand sessions',
    allFour: 'Use every toy',
  };
  return descriptions[stickerKey];
}

function LockedProgress({ catId, stickerKey }: Omit<Props, 'award'>) {
  const styles = useStyles();
  const { count, requiredCount } = useStoreSelector(state =>
    selectStickerProgress(state, catId, stickerKey),
  );
  const unusedToys = useStoreSelector(state => selectUnusedToys(state, catId));
  return (
    <>
      {stickerKey === 'allFour' && count > 0 && count < requiredCount && (
        <ThemedText variant="detail" color="mutedText" isCentered>
          {formatList(unusedToys.map(toy => TOY_LABELS[toy]))} to go
        </ThemedText>
      )}
      <Row
        role="img"
        aria-label={`Locked, ${count} of ${requiredCount}`}
        gap={8}
        style={styles.progress}
      >
        <Fill>
          <ProgressBar fraction={count / requiredCount} />
        </Fill>
        <ThemedText variant="detailStrong">
          {count}/{requiredCount}
        </ThemedText>
      </Row>
    </>
  );
}

export function StickerCard({ catId, stickerKey, award }: Props) {
  const styles = useStyles();
  const today = useStoreSelector(selectToday);
  const timeZone = useStoreSelector(selectTimeZone);
  const is24Hour = useStoreSelector(selectIs24Hour);
  return (
    <Card accessible role="group" style={styles.card}>
      <StickerBadge stickerKey={stickerKey} size={100} isLocked={award === undefined} />
      <View style={styles.caption}>
        <ThemedText variant="cardTitle" isCentered>
          {STICKER_LABELS[stickerKey]}
        </ThemedText>
        <ThemedText variant="detail" color="mutedText" isCentered>
          {describeCriteria(stickerKey, is24Hour)}
        </ThemedText>
        {award ? (
          <ThemedText variant="detailStrong" color="action" isCentered>
            Earned {formatShortDate(toLocalDate(award.awardedAt, timeZone), today)}
          </ThemedText>
        ) : (
          <LockedProgress catId={catId} stickerKey={stickerKey} />
        )}
      </View>
    </Card>
  );
}
