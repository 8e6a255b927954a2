import type { SessionInput } from '../../domain/sessionForm';
import { removeSession } from '../../domain/sessionsByMonth';
import type { PhotoDraft } from '../../types/photo';
import type { Session, SessionPrefill } from '../../types/session';
import { toIsoDateTime } from '../../utils/timeZones';
import { sessionEdited, sessionsLogged } from '../actions';
import { createCommand } from '../commands';
import { requireCat } from '../selectors/cats';
import { requireSession } from '../selectors/sessions';
import { buildNewAwards } from './awards';
import { assignPhotoUri, commitWithPhoto } from './commitWithPhoto';

/** Saves one session per cat in a single write, and resolves to the awards that they earned. */
export const logSessions = createCommand(
  async (
    context,
    { catIds, ...fields }: SessionInput,
    photo: PhotoDraft | null,
    prefill?: SessionPrefill,
  ) => {
    const { services, getState } = context;
    const createdAt = toIsoDateTime(services.clock.getTime());
    const sessions = catIds.map((catId): Session => ({
      id: services.generateId(),
      catId: requireCat(getState(), catId).id,
      ...fields,
      photoUri: assignPhotoUri(services, photo),
      fromReminderSlotId:
        prefill?.reminderTargets?.find(target => target.catId === catId)?.slotId ?? null,
      createdAt,
      updatedAt: createdAt,
    }));
    const awards = buildNewAwards(context, sessions);
    const action = sessionsLogged({
      sessions,
      awards,
      endsTimer: prefill?.timerResult !== undefined,
    });
    await commitWithPhoto(context, action, { photo, records: sessions });
    return awards;
  },
);

export const editSession = createCommand(
  async (
    context,
    sessionId: string,
    { catIds, ...fields }: SessionInput,
    photo: PhotoDraft | null,
  ) => {
    const { services, getState } = context;
    const previousSession = requireSession(getState(), sessionId);
    const session: Session = {
      ...previousSession,
      ...fields,
      catId: requireCat(getState(), catIds[0] ?? previousSession.catId).id,
      photoUri: assignPhotoUri(services, photo),
      updatedAt: toIsoDateTime(services.clock.getTime()),
    };
    if (session.catId !== previousSession.catId) {
      session.fromReminderSlotId = null;
    }
    const otherSessions = removeSession(getState().data.sessionsByMonth, previousSession);
    const awards = buildNewAwards(context, [session], otherSessions);
    const action = sessionEdited({ previousSession, session, awards });
    await commitWithPhoto(context, action, {
      photo,
      records: [session],
      previousRecord: previousSession,
    });
  },
);
