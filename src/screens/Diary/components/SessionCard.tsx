import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import { memo } from 'react';
import { CatFace } from '../../../components/artwork/CatFace';
import { Card } from '../../../components/Card/Card';
import { ToyTile } from '../../../components/IconTile/ToyTile';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { Photo } from '../../../components/Photo/Photo';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { MOOD_LABELS, TOY_LABELS } from '../../../constants/labels';
import { useStoreSelector } from '../../../hooks/store';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectCat } from '../../../redux/selectors/cats';
import { selectToday } from '../../../redux/selectors/deviceTime';
import type { Session } from '../../../types/session';
import { formatRelativeDate } from '../../../utils/dateFormats';
import { getLocalDate, getTimeOfDay } from '../../../utils/localDates';
import { collapseWhitespace, formatMinutes } from '../../../utils/textFormats';
import { useStyles } from './SessionCard.styles';

export const SessionCard = memo(({ session }: { session: Session }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const hasLargeText = useHasLargeText();
  const today = useStoreSelector(selectToday);
  const cat = useStoreSelector(state => selectCat(state, session.catId));
  if (cat === undefined) {
    return null;
  }

  const { id, localStartAt, durationMin, toy, mood, note, photoUri } = session;
  const titleParts = [cat.name, formatMinutes(durationMin)];
  const detailParts = [formatTime(getTimeOfDay(localStartAt)), TOY_LABELS[toy], MOOD_LABELS[mood]];
  const dateText = formatRelativeDate(getLocalDate(localStartAt), today);

  return (
    <Card
      aria-label={compact([
        ...titleParts,
        dateText,
        ...detailParts,
        photoUri && 'with a photo',
        note,
      ]).join(', ')}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
      style={styles.card}
    >
      <Row gap={10}>
        <CatFace coat={cat.coat} expression={mood} size={48} />
        <Fill>
          <ThemedText variant="cardTitle">{titleParts.join(' · ')}</ThemedText>
          <ThemedText variant="detail" color="mutedText">
            {detailParts.join(' · ')}
          </ThemedText>
        </Fill>
        {!hasLargeText && <ToyTile toy={toy} size="small" />}
      </Row>
      {photoUri !== null && <Photo source={photoUri} style={styles.photo} />}
      {note !== '' && (
        <ThemedText
          numberOfLines={5}
          style={photoUri === null && !hasLargeText && styles.indentedNote}
        >
          {collapseWhitespace(note)}
        </ThemedText>
      )}
    </Card>
  );
});
