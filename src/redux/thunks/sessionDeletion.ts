import { SECOND_MS } from '../../constants/durations';
import { discardPhotos, listPhotoUris } from '../../storage/photoFiles';
import { sessionDeleted, sessionRestored, undoExpired } from '../actions';
import { createCommand, type CommandContext } from '../commands';
import { requireSession } from '../selectors/sessions';
import { buildNewAwards } from './awards';

export const UNDO_TIMEOUT_MS = 10 * SECOND_MS;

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

export const deleteSession = createCommand(async (context, sessionId: string) => {
  const session = requireSession(context.getState(), sessionId);
  await finalizeDeletion(context);
  await context.commit(
    sessionDeleted({ session, undoExpiresAt: context.services.clock.getTime() + UNDO_TIMEOUT_MS }),
  );
});

/** Rejects if the undo period has ended. */
export const undoSessionDeletion = createCommand(async context => {
  const session = context.getState().runtime.undoableDeletion?.session;
  if (session === undefined) {
    throw new Error('Cannot undo a deletion while undoableDeletion is null');
  }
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
