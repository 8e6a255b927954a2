import CheckIcon from 'lucide-react-native/icons/check';
import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ToyIcon } from '../../components/artwork/ToyIcon';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { CatSelector } from '../../components/Cat/CatSelector';
import { OptionTile } from '../../components/Choice/OptionTile';
import { ConfirmationDialog } from '../../components/Dialog/ConfirmationDialog';
import { Columns } from '../../components/Layout/Columns';
import { Page } from '../../components/Page/Page';
import { StackHeader } from '../../components/Page/StackHeader';
import { Section } from '../../components/Section/Section';
import { TOY_LABELS } from '../../constants/labels';
import { filterCatsById, summarizeCatNames } from '../../domain/cats';
import { buildTimerPrefill, pauseTimer, resumeTimer } from '../../domain/playTimer';
import { useStoreSelector } from '../../hooks/store';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useServices } from '../../hooks/useServices';
import { selectActiveCats } from '../../redux/selectors/cats';
import { selectTimer } from '../../redux/selectors/sessions';
import { discardPlayTimer, updatePlayTimer } from '../../redux/thunks/timer';
import type { StackScreenProps } from '../../types/navigation';
import type { PlayTimer } from '../../types/playTimer';
import { TOYS } from '../../types/session';
import { GoalRing } from './components/GoalRing';

export function PlayTimerScreen({ navigation }: StackScreenProps<'PlayTimer'>) {
  const { clock } = useServices();
  const runCommand = useCommandRunner();
  const cats = useStoreSelector(selectActiveCats);
  const timer = useRetainedValue(useStoreSelector(selectTimer));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const playingCats = filterCatsById(cats, timer?.catIds ?? []);
  const [firstCat] = playingCats;
  if (timer === null || firstCat === undefined) {
    return null;
  }

  const editTimer = (changes: Partial<PlayTimer>) =>
    runCommand(updatePlayTimer(current => ({ ...current, ...changes })));

  /** The timer stays, paused, until the session is saved, so closing the form loses nothing. */
  const finishTimer = async () => {
    if (await runCommand(updatePlayTimer(pauseTimer))) {
      navigation.navigate('LogSession', buildTimerPrefill(timer, clock.getTime()));
    }
  };

  const discardTimer = async () => {
    setIsConfirmingDiscard(false);
    if (await runCommand(discardPlayTimer())) {
      navigation.goBack();
    }
  };

  const header = (
    <StackHeader title={`Playing with ${summarizeCatNames(playingCats)}`} backLabel="Minimise">
      <IconButton
        icon={TrashIcon}
        label="Discard timer"
        onPress={() => setIsConfirmingDiscard(true)}
      />
    </StackHeader>
  );
  const footer = (
    <Columns minColumnWidth={110}>
      {timer.resumedAt === null ? (
        <Button
          label="Resume"
          icon={PlayIcon}
          variant="card"
          onPress={() => runCommand(updatePlayTimer(resumeTimer))}
        />
      ) : (
        <Button
          label="Pause"
          icon={PauseIcon}
          variant="card"
          onPress={() => runCommand(updatePlayTimer(pauseTimer))}
        />
      )}
      <Button label="Finish" icon={CheckIcon} onPress={finishTimer} />
    </Columns>
  );

  return (
    <Page header={header} footer={footer}>
      <GoalRing cat={firstCat} timer={timer} />
      <Columns role="radiogroup" aria-label="Toy" minColumnWidth={62} gap={8}>
        {TOYS.map(toy => (
          <OptionTile
            key={toy}
            label={TOY_LABELS[toy]}
            isSelected={toy === timer.toy}
            onPress={() => editTimer({ toy })}
          >
            <ToyIcon toy={toy} size={42} />
          </OptionTile>
        ))}
      </Columns>
      {cats.length > 1 && (
        <Section label="Who’s playing">
          <CatSelector
            cats={cats}
            selectedCatIds={timer.catIds}
            allowsMultiple
            onChange={catIds => catIds.length > 0 && editTimer({ catIds })}
          />
        </Section>
      )}
      {isConfirmingDiscard && (
        <ConfirmationDialog
          title="Discard this timer?"
          message="The time so far won’t be added to the diary."
          confirmLabel="Discard"
          cancelLabel="Keep playing"
          onConfirm={discardTimer}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Page>
  );
}
