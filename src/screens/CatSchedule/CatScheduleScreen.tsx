import { isEqual } from 'es-toolkit/predicate';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { CatAvatar } from '../../components/Cat/CatAvatar';
import { FormPage } from '../../components/Page/FormPage';
import { StackHeader } from '../../components/Page/StackHeader';
import { SLOT_LABELS } from '../../constants/labels';
import { copySchedule, createSlot, isMissingWeekday } from '../../domain/reminders/slots';
import { useAppStore } from '../../hooks/store';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useServices } from '../../hooks/useServices';
import { requireCat } from '../../redux/selectors/cats';
import { selectCatSchedule } from '../../redux/selectors/reminders';
import { saveSchedule } from '../../redux/thunks/cats';
import type { StackScreenProps } from '../../types/navigation';
import type { CatReminderPrefs, ReminderSlot } from '../../types/reminder';
import { CopyScheduleButton } from './components/CopyScheduleButton';
import { NudgeCard } from './components/NudgeCard';
import { SlotCard } from './components/SlotCard';
import { SoundField } from './components/SoundField';

/** Custom slots are numbered, so that each control on the screen has a unique name. */
function getSlotLabel(slot: ReminderSlot, slots: ReminderSlot[]): string {
  const label = SLOT_LABELS[slot.kind];
  return slot.kind === 'custom'
    ? `${label} ${slots.filter(({ kind }) => kind === 'custom').indexOf(slot) + 1}`
    : label;
}

export function CatScheduleScreen({ route, navigation }: StackScreenProps<'CatSchedule'>) {
  const { dispatch, getState } = useAppStore();
  const { generateId } = useServices();
  const [cat] = useState(() => requireCat(getState(), route.params.catId));
  const [storedSchedule] = useState(() => selectCatSchedule(getState(), cat.id));
  const [schedule, setSchedule] = useState(storedSchedule);
  const [showsErrors, setShowsErrors] = useState(false);
  const submission = useFormSubmission(!isEqual(schedule, storedSchedule));
  const { slots, prefs } = schedule;
  const isValid = !slots.some(isMissingWeekday);

  const setSlots = (nextSlots: ReminderSlot[]) => setSchedule({ prefs, slots: nextSlots });
  const editPrefs = (changes: Partial<CatReminderPrefs>) =>
    setSchedule({ slots, prefs: { ...prefs, ...changes } });

  function saveForm() {
    setShowsErrors(true);
    if (isValid) {
      submission.submit(() => dispatch(saveSchedule(schedule)), navigation.goBack);
    }
  }

  const isNewSchedule = !storedSchedule.slots.some(slot => slot.enabled);
  const copyButton = (
    <CopyScheduleButton
      targetCatId={cat.id}
      onCopy={sourceCatId =>
        setSchedule(copySchedule(selectCatSchedule(getState(), sourceCatId), schedule, generateId))
      }
    />
  );

  return (
    <FormPage
      header={
        <StackHeader title={`${cat.name}’s playtimes`}>
          <CatAvatar cat={cat} size={44} />
        </StackHeader>
      }
      submission={submission}
      hasFieldErrors={showsErrors && !isValid}
      onSave={saveForm}
    >
      {isNewSchedule && copyButton}
      {slots.map(slot => (
        <SlotCard
          key={slot.id}
          label={getSlotLabel(slot, slots)}
          slot={slot}
          onChange={changes =>
            setSlots(slots.map(other => (other === slot ? { ...slot, ...changes } : other)))
          }
          onRemove={() => setSlots(slots.filter(other => other !== slot))}
        />
      ))}
      <Button
        label="Add a custom time"
        icon={PlusIcon}
        variant="link"
        isCompact
        onPress={() => setSlots([...slots, createSlot(generateId(), cat.id, 'custom')])}
      />
      <SoundField sound={prefs.sound} onChange={sound => editPrefs({ sound })} />
      <NudgeCard prefs={prefs} onChange={editPrefs} />
      {!isNewSchedule && copyButton}
    </FormPage>
  );
}
