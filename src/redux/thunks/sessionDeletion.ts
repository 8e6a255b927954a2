import { SECOND_MS } from '../../constants/durations';
import { discardPhotos, listPhotoUris } from '../../storage/photoFiles';
import { sessionDeleted, sessionRestored, undoExpired } from '../actions';
import { createCommand, type CommandContext } from '../commands';
import { requireSession, selectSession } from '../selectors/sessions';
import type { StoreState } from '../store';
import { buildNewAwards } from './awards';

export const UNDO_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns the photo, if any, that is kept only so that a deletion can be undone. */
export function listUndoablePhotoUris({ runtime: { undoableDeletion } }: StoreState): string[] {
  return undoableDeletion === null ? [] : listPhotoUris([undoableDeletion.session]);
}

/** Ends the undo period of the last deleted session, if there is one, and deletes its photo. */
export async function finalizeDeletion({
  services,
  getState,
  dispatch,
}: CommandContext): Promise<void> {
  const { undoableDeletion } = getState().runtime;
  if (undoableDeletion !== null) {
    dispatch(undoExpired());
    await discardPhotos(services.files, listPhotoUris([undoableDeletion.session]));
  }
}

/** Only the last deletion can be undone, so a successful one ends the previous undo period. */
export const deleteSession = createCommand(
  async ({ services, getState, commit }, sessionId: string) => {
    const session = requireSession(getState(), sessionId);
    const expiredPhotoUris = listUndoablePhotoUris(getState());
    await commit(
      sessionDeleted({ session, undoExpiresAt: services.clock.getTime() + UNDO_TIMEOUT_MS }),
    );
    await discardPhotos(services.files, expiredPhotoUris);
  },
);

/** Rejects if the undo period has ended. */
export const undoSessionDeletion = createCommand(async context => {
  const state = context.getState();
  const deletedSession = state.runtime.undoableDeletion?.session;
  if (deletedSession === undefined) {
    throw new Error('Cannot undo a deletion while undoableDeletion is null');
  }
  // A session that is logged from a notification has a derived id, which can be in use again.
  const isIdInUse = selectSession(state, deletedSession.id) !== undefined;
  const session = isIdInUse
    ? { ...deletedSession, id: context.services.generateId() }
    : deletedSession;
  await context.commit(sessionRestored({ session, awards: buildNewAwards(context, [session]) }));
});

export const finalizeExpiredDeletion = createCommand(async context => {
  const { undoableDeletion } = context.getState().runtime;
  if (
    undoableDeletion !== null &&
    context.services.clock.getTime() >= undoableDeletion.undoExpiresAt
  ) {
    await finalizeDeletion(context);
  }
});
