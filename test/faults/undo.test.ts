import { deleteCat } from '../../src/redux/thunks/cats';
import { handleNotificationAction } from '../../src/redux/thunks/notificationActions';
import {
  deleteSession,
  UNDO_TIMEOUT_MS,
  undoSessionDeletion,
} from '../../src/redux/thunks/sessionDeletion';
import { toIsoDateTime } from '../../src/utils/timeZones';
import { launchStore } from '../support/launchStore';
import { launchPhone } from '../support/sampleDiary';
import { listPhotoFiles, readDiary } from '../support/storedRecords';

let services;
let store;

beforeEach(async () => {
  ({ services, store } = await launchPhone());
});

async function advanceTime(elapsedMs) {
  services.clock.setTime(toIsoDateTime(services.clock.getTime() + elapsedMs));
  await store.waitUntilIdle();
}

const readSessions = () => readDiary({ services, store }).sessions;

it('restores the session and its photo just before the timeout', async () => {
  const previousSessions = readSessions();
  await store.runThunk(deleteSession('january'));
  await advanceTime(UNDO_TIMEOUT_MS - 1);

  await store.runThunk(undoSessionDeletion());

  expect(readSessions()).toEqual(previousSessions);
});

it('deletes the photo when the undo expires', async () => {
  await store.runThunk(deleteSession('january'));

  await advanceTime(UNDO_TIMEOUT_MS);

  expect(listPhotoFiles(services)).toEqual(['miso.jpg', 'february.jpg']);
});

it('rejects an expired undo', async () => {
  await store.runThunk(deleteSession('january'));

  await advanceTime(UNDO_TIMEOUT_MS);

  await expect(store.runThunk(undoSessionDeletion())).rejects.toThrow('Cannot undo');
});

it('deletes the photo on a restart during the undo period', async () => {
  await store.runThunk(deleteSession('january'));

  await launchStore(services);

  expect(listPhotoFiles(services)).toEqual(['miso.jpg', 'february.jpg']);
});

it('deletes the photo of the first deletion on a second one', async () => {
  await store.runThunk(deleteSession('january'));

  await store.runThunk(deleteSession('february'));

  expect(listPhotoFiles(services)).toEqual(['miso.jpg', 'february.jpg']);
});

it('keeps the first deletion undoable when a second one fails', async () => {
  const previousSessions = readSessions();
  await store.runThunk(deleteSession('january'));
  services.storage.failNextWrite();
  await expect(store.runThunk(deleteSession('february'))).rejects.toThrow('write failure');

  await store.runThunk(undoSessionDeletion());

  expect(readSessions()).toEqual(previousSessions);
});

it('rejects an undo after the cat is deleted', async () => {
  await store.runThunk(deleteSession('january'));

  await store.runThunk(deleteCat('miso'));

  await expect(store.runThunk(undoSessionDeletion())).rejects.toThrow('Cannot undo');
});

it('keeps ids unique when the same reminder was logged again', async () => {
  const [notification] = await services.notifications.listPending();
  const quickLog = handleNotificationAction({ actionId: 'quickLog', notification });
  await store.runThunk(quickLog);
  await store.runThunk(deleteSession(readSessions()[0].id));
  await store.runThunk(quickLog);

  await store.runThunk(undoSessionDeletion());

  expect(new Set(readSessions().map(({ id }) => id)).size).toBe(5);
});
