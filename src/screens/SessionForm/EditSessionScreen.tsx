import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import type { SessionFormValues } from '../../domain/sessionForm';
import { useAppStore, useStoreSelector } from '../../hooks/store';
import { selectCats } from '../../redux/selectors/cats';
import { requireSession } from '../../redux/selectors/sessions';
import { editSession } from '../../redux/thunks/sessions';
import type { StackScreenProps } from '../../types/navigation';
import { SessionForm } from './components/SessionForm';

export function EditSessionScreen({ route, navigation }: StackScreenProps<'EditSession'>) {
  const store = useAppStore();
  const [session] = useState(() => requireSession(store.getState(), route.params.sessionId));
  const cats = useStoreSelector(selectCats).filter(
    cat => !cat.archived || cat.id === session.catId,
  );
  const storedValues: SessionFormValues = {
    ...pick(session, ['startAt', 'localStartAt', 'toy', 'mood', 'note']),
    catIds: [session.catId],
    durationMin: String(session.durationMin),
  };

  return (
    <SessionForm
      title="Edit play"
      cats={cats}
      allowsMultipleCats={false}
      getDefaultValues={() => storedValues}
      storedPhotoUri={session.photoUri}
      onSave={(input, photo) => store.dispatch(editSession(session.id, input, photo))}
      onSaved={navigation.goBack}
    />
  );
}
