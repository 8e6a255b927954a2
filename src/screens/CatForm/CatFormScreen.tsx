import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { FormPage } from '../../components/Page/FormPage';
import { StackHeader } from '../../components/Page/StackHeader';
import { Section } from '../../components/Section/Section';
import { TextField } from '../../components/TextField/TextField';
import { showSuccessToast } from '../../components/Toast/showToast';
import { DEFAULT_DAILY_GOAL_MIN } from '../../constants/defaults';
import { createUniqueNameSchema } from '../../domain/inputSchemas';
import { useAppStore } from '../../hooks/store';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import { selectCat, selectCats } from '../../redux/selectors/cats';
import type { Thunk } from '../../redux/store';
import { addCat, deleteCat, editCat, setCatArchived, type CatInput } from '../../redux/thunks/cats';
import type { StackScreenProps } from '../../types/navigation';
import { useStyles } from './CatFormScreen.styles';
import { CatPortrait } from './components/CatPortrait';
import { CatTraits } from './components/CatTraits';
import { DeleteCatButton } from './components/DeleteCatButton';

const NEW_CAT_VALUES: CatInput = {
  name: '',
  coat: 'tabby',
  energy: 'Curious',
  dailyGoalMin: DEFAULT_DAILY_GOAL_MIN,
};

export function CatFormScreen({ route, navigation }: StackScreenProps<'CatForm'>) {
  const styles = useStyles();
  const { dispatch, getState } = useAppStore();
  const [storedCat] = useState(() => selectCat(getState(), route.params?.catId));
  const [otherNames] = useState(() =>
    selectCats(getState())
      .map(cat => cat.name)
      .filter(name => name !== storedCat?.name),
  );
  const initialValues = storedCat
    ? pick(storedCat, ['name', 'coat', 'energy', 'dailyGoalMin'])
    : NEW_CAT_VALUES;
  const [values, setValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const { photo, setPhoto, hasPhotoChanged } = usePhotoDraft(storedCat?.photoUri ?? null);
  const submission = useFormSubmission(hasPhotoChanged || !isEqual(values, initialValues));
  const { data: name, error } = createUniqueNameSchema(otherNames).safeParse(values.name);
  const nameError = showsErrors ? error?.issues[0]?.message : undefined;

  const editValues = (changes: Partial<CatInput>) =>
    setValues(current => ({ ...current, ...changes }));

  function saveCat() {
    if (name === undefined) {
      setShowsErrors(true);
      return;
    }
    const input = { ...values, name };
    submission.submit(
      () => dispatch(storedCat ? editCat(storedCat.id, input, photo) : addCat(input, photo)),
      cat => navigation.replace('CatSchedule', { catId: cat.id }),
    );
  }

  function removeCat(command: Thunk, message: string) {
    submission.submit(
      () => dispatch(command),
      () => {
        navigation.popToTop();
        showSuccessToast(message);
      },
    );
  }

  return (
    <FormPage
      header={<StackHeader title={storedCat ? `Edit ${storedCat.name}` : 'Add a cat'} />}
      submission={submission}
      hasFieldErrors={nameError !== undefined}
      onSave={saveCat}
    >
      <CatPortrait
        coat={values.coat}
        energy={values.energy}
        photo={photo}
        onChangePhoto={setPhoto}
      />
      <Section label="Name" error={nameError}>
        <TextField
          aria-label="Name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          hasError={nameError !== undefined}
          placeholder="Your cat’s name"
          returnKeyType="done"
          value={values.name}
          onChangeText={text => editValues({ name: text })}
          style={values.name !== '' && styles.name}
        />
      </Section>
      <Section label={`About ${name ?? 'your cat'}`}>
        <CatTraits values={values} onChange={editValues} />
      </Section>
      {storedCat && (
        <DeleteCatButton
          cat={storedCat}
          onArchive={() =>
            removeCat(setCatArchived(storedCat.id, true), `${storedCat.name} is archived`)
          }
          onDelete={() => removeCat(deleteCat(storedCat.id), `${storedCat.name} was deleted`)}
        />
      )}
    </FormPage>
  );
}
