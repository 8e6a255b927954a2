import { useNavigation } from '@react-navigation/native';
import PauseIcon from 'lucide-react-native/icons/pause';
import TimerIcon from 'lucide-react-native/icons/timer';
import { Card } from '../../../components/Card/Card';
import { ElapsedTime } from '../../../components/ElapsedTime/ElapsedTime';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Fill } from '../../../components/Layout/Fill';
import { Row } from '../../../components/Layout/Row';
import { Chevron } from '../../../components/ListRow/Chevron';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { filterCatsById, summarizeCatNames } from '../../../domain/cats';
import { useStoreSelector } from '../../../hooks/store';
import { selectCats } from '../../../redux/selectors/cats';
import { selectTimer } from '../../../redux/selectors/sessions';

export function RunningTimerCard() {
  const navigation = useNavigation();
  const cats = useStoreSelector(selectCats);
  const timer = useStoreSelector(selectTimer);
  if (timer === null) {
    return null;
  }

  const isPaused = timer.resumedAt === null;
  return (
    <Card onPress={() => navigation.navigate('PlayTimer')}>
      <Row>
        <IconTile icon={isPaused ? PauseIcon : TimerIcon} color={isPaused ? 'notice' : 'tint'} />
        <Fill>
          <ThemedText variant="detail" color="mutedText">
            {isPaused ? 'Paused' : 'Playing'} with{' '}
            {summarizeCatNames(filterCatsById(cats, timer.catIds))}
          </ThemedText>
          <ElapsedTime timer={timer} variant="sectionTitle" />
        </Fill>
        <Chevron kind="link" />
      </Row>
    </Card>
  );
}
