import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button/IconButton';
import { Row } from '../../../components/Layout/Row';
import { Photo } from '../../../components/Photo/Photo';
import { Section } from '../../../components/Section/Section';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useStoreSelector } from '../../../hooks/store';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectToday } from '../../../redux/selectors/deviceTime';
import type { Session } from '../../../types/session';
import { formatLongDate } from '../../../utils/dateFormats';
import { getLocalDate, getTimeOfDay } from '../../../utils/localDates';
import { formatCount } from '../../../utils/textFormats';
import { useStyles } from './PhotoGrid.styles';

const PAGE_SIZE = 9;

/** Shows one page at a time, so years of photos are never decoded together. */
export function PhotoGrid({ sessions }: { sessions: Session[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const today = useStoreSelector(selectToday);
  const [requestedPage, setRequestedPage] = useState(1);
  const pageCount = Math.ceil(sessions.length / PAGE_SIZE);
  const page = Math.min(requestedPage, pageCount);

  return (
    <Section label={formatCount(sessions.length, 'photo')}>
      <View style={styles.grid}>
        {sessions
          .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
          .map(({ id, localStartAt, photoUri }) => (
            <Touchable
              key={id}
              aria-label={`Photo from ${formatLongDate(getLocalDate(localStartAt), today)}, ${formatTime(getTimeOfDay(localStartAt))}`}
              onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
              style={styles.cell}
            >
              {photoUri !== null && <Photo source={photoUri} style={styles.photo} />}
            </Touchable>
          ))}
      </View>
      {pageCount > 1 && (
        <Row isSpread>
          <IconButton
            icon={ChevronLeftIcon}
            label="Newer photos"
            disabled={page === 1}
            onPress={() => setRequestedPage(page - 1)}
          />
          <ThemedText variant="detail" color="mutedText">
            Page {page} of {pageCount}
          </ThemedText>
          <IconButton
            icon={ChevronRightIcon}
            label="Older photos"
            disabled={page === pageCount}
            onPress={() => setRequestedPage(page + 1)}
          />
        </Row>
      )}
    </Section>
  );
}
