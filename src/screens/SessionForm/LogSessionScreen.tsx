import { compact } from 'es-toolkit/array';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { NoticeBanner } from '../../components/NoticeBanner/NoticeBanner';
import { showSuccessToast } from '../../components/Toast/showToast';
import { MAX_DURATION_MIN } from '../../constants/limits';
import { filterCatsById, summarizeCatNames } from '../../domain/cats';
import {
  buildDefaultValues,
  createSessionStart,
  type SessionFormValues,
  type SessionInput,
} from '../../domain/sessionForm';
import { useAppStore, useStoreSelector } from '../../hooks/store';
import { selectActiveCats } from '../../redux/selectors/cats';
import { selectDeviceTime } from '../../redux/selectors/deviceTime';
import { selectDefaultCatId } from '../../redux/selectors/reminders';
import { selectSessionsByMonth } from '../../redux/selectors/sessions';
import { logSessions } from '../../redux/thunks/sessions';
import type { StackScreenProps } from '../../types/navigation';
import type { PhotoDraft } from '../../types/photo';
import { formatMinutes } from '../../utils/textFormats';
import { SessionForm } from './components/SessionForm';

export function LogSessionScreen({
  route: { params: prefill },
  navigation,
}: StackScreenProps<'LogSession'>) {
  const store = useAppStore();
  const cats = useStoreSelector(selectActiveCats);
  const timerResult = prefill?.timerResult;
  // Read once, so that neither the clock nor a save changes the open form.
  const [initialState] = useState(() => {
    const state = store.getState();
    const { now, timeZone } = selectDeviceTime(state);
    return {
      catIds: prefill?.catIds ?? compact([selectDefaultCatId(state)]),
      start: createSessionStart(prefill?.startAt ? Date.parse(prefill.startAt) : now, timeZone),
      sessionsByMonth: selectSessionsByMonth(state),
    };
  });

  function getDefaultValues(catIds = initialState.catIds): SessionFormValues {
    return {
      catIds,
      ...initialState.start,
      ...buildDefaultValues(initialState.sessionsByMonth, catIds[0], timerResult),
    };
  }

  async function saveSessions(input: SessionInput, photo: PhotoDraft | null) {
    const awards = await store.dispatch(logSessions(input, photo, prefill));
    // A new sticker has a toast of its own.
    if (awards.length === 0) {
      showSuccessToast(
        `Logged ${formatMinutes(input.durationMin)} with ${summarizeCatNames(filterCatsById(cats, input.catIds))}`,
      );
    }
  }

  return (
    <SessionForm
      title="Log play"
      cats={cats}
      allowsMultipleCats={cats.length > 1}
      getDefaultValues={getDefaultValues}
      onSave={saveSessions}
      onSaved={() => (timerResult ? navigation.popToTop() : navigation.goBack())}
    >
      {timerResult && timerResult.durationMin > MAX_DURATION_MIN && (
        <NoticeBanner
          icon={HourglassIcon}
          title="How long did you really play?"
          message={`The timer ran for ${formatMinutes(timerResult.durationMin)}. A session can be up to ${MAX_DURATION_MIN}.`}
        />
      )}
    </SessionForm>
  );
}
