import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import PlusIcon from 'lucide-react-native/icons/plus';
import TimerIcon from 'lucide-react-native/icons/timer';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { BlinkingMascot } from '../../../components/Cat/BlinkingMascot';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { Touchable } from '../../../components/Touchable/Touchable';
import { MAX_FONT_SCALES } from '../../../constants/theme';
import { filterCatsById } from '../../../domain/cats';
import { useStoreSelector } from '../../../hooks/store';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { useIsSmallScreen } from '../../../hooks/useIsSmallScreen';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { selectCats } from '../../../redux/selectors/cats';
import { selectDefaultCatId, selectNextReminder } from '../../../redux/selectors/reminders';
import { selectTimer } from '../../../redux/selectors/sessions';
import { startPlayTimer } from '../../../redux/thunks/timer';
import type { Cat } from '../../../types/cat';
import { useStyles } from './NextPlaytimeHero.styles';
import { NextReminderSummary } from './NextReminderSummary';

/** Reserved for the text. The mascot gets the remaining width, and is omitted below its minimum. */
const TEXT_WIDTH = 176;
const MIN_MASCOT_SIZE = 64;
const MAX_MASCOT_SIZE = 144;

interface Props {
  catId: string | null;
  /** The cat to show when no reminder is set. */
  fallbackCat: Cat;
}

export function NextPlaytimeHero({ catId, fallbackCat }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const runCommand = useCommandRunner();
  const reminder = useStoreSelector(state => selectNextReminder(state, catId), isEqual);
  const hasTimer = useStoreSelector(state => selectTimer(state) !== null);
  const dueCats = filterCatsById(useStoreSelector(selectCats), reminder?.catIds ?? []);
  const cat = dueCats[0] ?? fallbackCat;
  const playingCatId = useStoreSelector(state => catId ?? selectDefaultCatId(state)) ?? cat.id;
  const { width, onLayout } = useLayoutWidth(320);
  const { fontScale } = useWindowDimensions();
  const mascotSize = Math.min(MAX_MASCOT_SIZE, Math.floor(width - TEXT_WIDTH * fontScale));

  const buttonProps = { isCompact: useIsSmallScreen(), style: styles.button };

  async function openTimer() {
    if (await runCommand(startPlayTimer(playingCatId))) {
      navigation.navigate('PlayTimer');
    }
  }

  return (
    <View style={styles.hero}>
      <View onLayout={onLayout} style={styles.summary}>
        <Row gap={0}>
          <Fill>
            {reminder ? (
              <NextReminderSummary reminder={reminder} cats={dueCats} />
            ) : (
              <>
                <ThemedText
                  variant="pageTitle"
                  color="onTint"
                  maxFontSizeMultiplier={MAX_FONT_SCALES.title}
                >
                  No reminders set
                </ThemedText>
                <Touchable
                  onPress={() => navigation.navigate('CatSchedule', { catId: cat.id })}
                  style={styles.link}
                >
                  <ThemedText variant="strong" color="onTint" style={styles.linkText}>
                    Choose playtimes
                  </ThemedText>
                </Touchable>
              </>
            )}
          </Fill>
          {mascotSize >= MIN_MASCOT_SIZE && (
            <BlinkingMascot coat={cat.coat} size={mascotSize} isOnTint />
          )}
        </Row>
      </View>
      <Row wraps gap={8}>
        <Button
          {...buttonProps}
          label="Log play"
          icon={PlusIcon}
          onPress={() => navigation.navigate('LogSession', { catIds: [playingCatId] })}
        />
        <Button
          {...buttonProps}
          label={hasTimer ? 'Open timer' : 'Start timer'}
          icon={TimerIcon}
          variant="card"
          onPress={openTimer}
        />
      </Row>
    </View>
  );
}
