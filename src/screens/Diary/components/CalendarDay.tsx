import { View } from 'react-native';
import { Photo } from '../../../components/Photo/Photo';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { Touchable } from '../../../components/Touchable/Touchable';
import { MAX_FONT_SCALES, type ColorName } from '../../../constants/theme';
import type { DiaryDay } from '../../../domain/diary';
import { listPhotoUris } from '../../../storage/photoFiles';
import type { LocalDate } from '../../../types/time';
import { formatLongDate, formatWallClock } from '../../../utils/dateFormats';
import { formatMinutes } from '../../../utils/textFormats';
import { useStyles } from './CalendarDay.styles';

interface Props {
  date: LocalDate;
  today: LocalDate;
  playDay: DiaryDay | undefined;
  onPress(): void;
}

function DayNumber({ date, color }: { date: LocalDate; color: ColorName }) {
  return (
    <ThemedText
      variant={color === 'onPhoto' ? 'caption' : 'strong'}
      color={color}
      maxFontSizeMultiplier={MAX_FONT_SCALES.grid}
    >
      {formatWallClock(date, 'D')}
    </ThemedText>
  );
}

export function CalendarDay({ date, today, playDay, onPress }: Props) {
  const styles = useStyles();
  const dayStyle = [styles.day, date === today && styles.today];
  if (playDay === undefined) {
    return (
      <View aria-hidden style={dayStyle}>
        <DayNumber date={date} color="mutedText" />
      </View>
    );
  }

  const [photoUri] = listPhotoUris(playDay.sessions);
  return (
    <Touchable
      aria-label={`${formatLongDate(date, today)}, ${formatMinutes(playDay.totalMin)}`}
      onPress={onPress}
      style={[dayStyle, styles.playDay]}
    >
      {photoUri === undefined ? (
        <>
          <DayNumber date={date} color="onTint" />
          <View style={styles.dot} />
        </>
      ) : (
        <>
          <Photo source={photoUri} placeholder={null} style={styles.photo} />
          <View style={styles.numberBackdrop}>
            <DayNumber date={date} color="onPhoto" />
          </View>
        </>
      )}
    </Touchable>
  );
}
