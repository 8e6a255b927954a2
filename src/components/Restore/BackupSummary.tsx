import ImageOffIcon from 'lucide-react-native/icons/image-off';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { summarizeCatNames } from '../../domain/cats';
import { useStoreSelector } from '../../hooks/store';
import { selectTimeZone, selectToday } from '../../redux/selectors/deviceTime';
import type { BackupContents } from '../../storage/backupArchive';
import { formatMonthList, formatShortDate } from '../../utils/dateFormats';
import { formatCount } from '../../utils/textFormats';
import { toLocalDate } from '../../utils/timeZones';
import { CatFace } from '../artwork/CatFace';
import { Row } from '../Layout/Row';
import { NoticeBanner } from '../NoticeBanner/NoticeBanner';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './BackupSummary.styles';

const MAX_FACE_COUNT = 4;

export function BackupSummary({ contents }: { contents: BackupContents }) {
  const styles = useStyles();
  const today = useStoreSelector(selectToday);
  const timeZone = useStoreSelector(selectTimeZone);
  const { backup, photoCount, missingPhotoCount } = contents;
  const { cats, sessions, createdAt, unreadableMonths } = backup;

  return (
    <>
      <View accessible style={styles.summary}>
        {cats.length > 0 && (
          <Row gap={6}>
            {cats.slice(0, MAX_FACE_COUNT).map(cat => (
              <View key={cat.id} style={styles.face}>
                <CatFace coat={cat.coat} size={38} />
              </View>
            ))}
          </Row>
        )}
        <View>
          <ThemedText variant="cardTitle" color="onTint">
            {cats.length > 0 ? summarizeCatNames(cats) : 'No cats yet'}
          </ThemedText>
          <ThemedText variant="detail" color="onTint">
            {formatCount(sessions.length, 'session')} · {formatCount(photoCount, 'photo')}
          </ThemedText>
          <ThemedText variant="detail" color="onTint">
            Made on {formatShortDate(toLocalDate(createdAt, timeZone), today)}
          </ThemedText>
        </View>
      </View>
      {missingPhotoCount > 0 && (
        <NoticeBanner
          icon={ImageOffIcon}
          title={`${formatCount(missingPhotoCount, 'photo')} missing`}
          message="Notes aren’t affected."
        />
      )}
      {unreadableMonths.length > 0 && (
        <NoticeBanner
          icon={TriangleAlertIcon}
          title="Some play is missing"
          message={`${formatMonthList(unreadableMonths)} couldn’t be read when this backup was made.`}
        />
      )}
    </>
  );
}
