import { isEqual } from 'es-toolkit/predicate';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CatSelector } from '../../../components/Cat/CatSelector';
import { ErrorMessage } from '../../../components/ErrorMessage/ErrorMessage';
import { Row } from '../../../components/Layout/Row';
import { FormPage } from '../../../components/Page/FormPage';
import { StackHeader } from '../../../components/Page/StackHeader';
import { Section } from '../../../components/Section/Section';
import { filterCatsById, summarizeCatNames } from '../../../domain/cats';
import { getFieldError } from '../../../domain/inputSchemas';
import {
  createSessionFormSchema,
  type SessionFormValues,
  type SessionInput,
} from '../../../domain/sessionForm';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { usePhotoDraft } from '../../../hooks/usePhotoDraft';
import { useServices } from '../../../hooks/useServices';
import type { Cat } from '../../../types/cat';
import type { PhotoDraft } from '../../../types/photo';
import { DurationField } from './DurationField';
import { MoodField } from './MoodField';
import { NoteField } from './NoteField';
import { PhotoField } from './PhotoField';
import { StartField } from './StartField';
import { ToyField } from './ToyField';

/** Below this screen width, at the default text size, the start field moves out of the header. */
const MIN_WIDTH_FOR_HEADER_FIELD = 385;

interface Props {
  title: string;
  cats: Cat[];
  allowsMultipleCats: boolean;
  /** Returns the values of the fields that were not edited, for `catIds` or the initial cats. */
  getDefaultValues(catIds?: string[]): SessionFormValues;
  storedPhotoUri?: string | null;
  onSave(input: SessionInput, photo: PhotoDraft | null): Promise<void>;
  onSaved(): void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function SessionForm({
  title,
  cats,
  allowsMultipleCats,
  getDefaultValues,
  storedPhotoUri = null,
  onSave,
  onSaved,
  children,
}: Props) {
  const { clock, haptics } = useServices();
  const [edits, setEdits] = useState<Partial<SessionFormValues>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const { photo, setPhoto, hasPhotoChanged } = usePhotoDraft(storedPhotoUri);
  const values = { ...getDefaultValues(edits.catIds), ...edits };
  const submission = useFormSubmission(hasPhotoChanged || !isEqual(values, getDefaultValues()));
  const { width, fontScale } = useWindowDimensions();
  const hasWideHeader = width >= MIN_WIDTH_FOR_HEADER_FIELD * fontScale;

  const editValues = (changes: Partial<SessionFormValues>) =>
    setEdits(current => ({ ...current, ...changes }));
  const validateValues = () => createSessionFormSchema(clock.getTime()).safeParse(values);

  function saveForm() {
    const { data: input } = validateValues();
    if (input === undefined) {
      setShowsErrors(true);
      return;
    }
    submission.submit(
      () => onSave(input, photo),
      () => {
        haptics.playSuccess();
        onSaved();
      },
    );
  }

  const error = showsErrors ? validateValues().error : undefined;
  const startError = getFieldError(error, 'startAt');
  const selectedCats = filterCatsById(cats, values.catIds);
  const startField = (
    <StartField start={values} hasError={startError !== undefined} onChange={editValues} />
  );

  return (
    <FormPage
      header={
        <StackHeader title={title} backLabel="Close">
          {hasWideHeader && startField}
        </StackHeader>
      }
      submission={submission}
      hasFieldErrors={error !== undefined}
      saveLabel={selectedCats.length > 1 ? `Save for ${selectedCats.length} cats` : 'Save'}

      onSave={saveForm}
    >
      {!hasWideHeader && <Row>{startField}</Row>}
      {startError !== undefined && <ErrorMessage message={startError} />}
      {children}
      <Section label="Who played" error={getFieldError(error, 'catIds')}>
        <CatSelector
          cats={cats}
          selectedCatIds={values.catIds}
          allowsMultiple={allowsMultipleCats}
          onChange={catIds => editValues({ catIds })}
        />
      </Section>
      <DurationField
        text={values.durationMin}
        error={getFieldError(error, 'durationMin')}
        onChange={durationMin => editValues({ durationMin })}
      />
      <ToyField toy={values.toy} onChange={toy => editValues({ toy })} />
      <MoodField
        coat={selectedCats[0]?.coat ?? 'tabby'}
        mood={values.mood}
        onChange={mood => editValues({ mood })}
      />
      <Section label="Keep the moment" error={getFieldError(error, 'note')}>
        <Row wraps gap={8}>
          <PhotoField photo={photo} onChange={setPhoto} />
          <NoteField
            note={values.note}
            placeholder={`What did ${summarizeCatNames(selectedCats) || 'they'} get up to?`}
            onChange={note => editValues({ note })}
          />
        </Row>
      </Section>
    </FormPage>
  );
}
