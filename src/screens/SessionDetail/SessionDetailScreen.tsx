import ClockIcon from 'lucide-react-native/icons/clock';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TimerIcon from 'lucide-react-native/icons/timer';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { CatFace } from '../../components/artwork/CatFace';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ConfirmationDialog } from '../../components/Dialog/ConfirmationDialog';
import { IconTile } from '../../components/IconTile/IconTile';
import { ToyTile } from '../../components/IconTile/ToyTile';
import { Columns } from '../../components/Layout/Columns';
import { Page } from '../../components/Page/Page';
import { StackHeader } from '../../components/Page/StackHeader';
import { TabHeader } from '../../components/Page/TabHeader';
import { Section } from '../../components/Section/Section';
import { STAT_TILE_WIDTH, StatTile } from '../../components/StatTile/StatTile';
import { ThemedText } from '../../components/ThemedText/ThemedText';
import { showSuccessToast } from '../../components/Toast/showToast';
import { MOOD_LABELS, TOY_LABELS } from '../../constants/labels';
import { useStoreSelector } from '../../hooks/store';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectCat } from '../../redux/selectors/cats';
import { selectToday } from '../../redux/selectors/deviceTime';
import { selectSession } from '../../redux/selectors/sessions';
import { deleteSession, undoSessionDeletion } from '../../redux/thunks/sessionDeletion';
import type { StackScreenProps } from '../../types/navigation';
import { formatLongDate } from '../../utils/dateFormats';
import { getLocalDate, getTimeOfDay } from '../../utils/localDates';
import { formatMinutes } from '../../utils/textFormats';
import { SessionPicture } from './components/SessionPicture';

export function SessionDetailScreen({ route, navigation }: StackScreenProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const runCommand = useCommandRunner();
  const formatTime = useTimeFormatter();
  const today = useStoreSelector(selectToday);
  const session = useRetainedValue(useStoreSelector(state => selectSession(state, sessionId)));
  const cat = useStoreSelector(state => selectCat(state, session?.catId));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (session === undefined || cat === undefined) {
    return null;
  }

  async function confirmDeletion() {
    setIsConfirmingDelete(false);
    if (
      await runCommand(deleteSession(sessionId), 'Couldn’t delete that session. Please try again.')
    ) {
      navigation.goBack();
      showSuccessToast('Session deleted', {
        label: 'Undo',
        onPress: () => runCommand(undoSessionDeletion(), 'Couldn’t bring that session back.'),
      });
    }
  }

  return (
    <Page
      header={<StackHeader title="Session" />}
      footer={
        <Button
          label="Edit"
          icon={PencilIcon}
          onPress={() => navigation.navigate('EditSession', { sessionId })}
        />
      }
    >
      <SessionPicture session={session} cat={cat} />
      <TabHeader
        overline={formatLongDate(getLocalDate(session.localStartAt), today)}
        title={cat.name}
      />
      <Columns minColumnWidth={STAT_TILE_WIDTH}>
        <StatTile label="Started" value={formatTime(getTimeOfDay(session.localStartAt))}>
          <IconTile icon={ClockIcon} />
        </StatTile>
        <StatTile label="Duration" value={formatMinutes(session.durationMin)}>
          <IconTile icon={TimerIcon} />
        </StatTile>
      </Columns>
      <Columns minColumnWidth={STAT_TILE_WIDTH}>
        <StatTile label="Toy" value={TOY_LABELS[session.toy]}>
          <ToyTile toy={session.toy} />
        </StatTile>
        <StatTile label="Mood" value={MOOD_LABELS[session.mood]}>
          <CatFace coat={cat.coat} expression={session.mood} size={48} />
        </StatTile>
      </Columns>
      {session.note !== '' && (
        <Section label="Note">
          <Card>
            <ThemedText selectable>{session.note}</ThemedText>
          </Card>
        </Section>
      )}
      <Button
        label="Delete session"
        icon={TrashIcon}
        variant="destructiveCard"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmationDialog
          title="Delete this session?"
          message={`It will be removed from ${cat.name}’s diary and stats, along with any note and photo.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Page>
  );
}
