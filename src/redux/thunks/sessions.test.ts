import {
  buildSession,
  buildSessionInput,
  toInstant,
  TWO_CATS,
} from '../../../test/support/builders';
import { launchPhone } from '../../../test/support/sampleDiary';
import {
  listPhotoFiles,
  readStoredData,
  readStoredSessions,
} from '../../../test/support/storedRecords';
import { pickPhoto } from '../../storage/photoFiles';
import { editSession, logSessions } from './sessions';

const launchWithSessions = (sessions = []) => launchPhone({ cats: TWO_CATS, sessions });

const takePhoto = async services => ({
  kind: 'temporary',
  path: (await pickPhoto(services, 'camera')).path,
});

const listAwards = store =>
  store.getData().awards.map(({ catId, stickerKey }) => `${catId} ${stickerKey}`);

describe('playing together', () => {
  const sharedInput = buildSessionInput('2027-03-01T09:00', { catIds: ['miso', 'otto'] });

  it('stores no session and no photo when the write fails', async () => {
    const { services, store } = await launchWithSessions();
    const photo = await takePhoto(services);
    services.storage.failNextWrite();

    await expect(store.runThunk(logSessions(sharedInput, photo))).rejects.toThrow('write failure');

    expect(await readStoredSessions(services)).toEqual([]);
    expect(listPhotoFiles(services)).toEqual([]);
  });

  it('awards each cat its own sticker', async () => {
    const { store } = await launchWithSessions();

    await store.runThunk(logSessions(sharedInput, null));

    expect(listAwards(store)).toEqual(['miso firstPounce', 'otto firstPounce']);
  });

  it('lets one session be edited alone, at the same position in the diary', async () => {
    const { services, store } = await launchWithSessions();
    await store.runThunk(logSessions(sharedInput, null));
    const [, ottoSession] = await readStoredSessions(services);

    await store.runThunk(
      editSession(ottoSession.id, { ...sharedInput, catIds: ['otto'], durationMin: 5 }, null),
    );

    expect(await readStoredSessions(services)).toMatchObject([
      { catId: 'miso', durationMin: 10 },
      { catId: 'otto', durationMin: 5 },
    ]);
  });

  it('keeps one cat’s photo when the other’s is removed', async () => {
    const { services, store } = await launchWithSessions();
    await store.runThunk(logSessions(sharedInput, await takePhoto(services)));
    const [misoSession, ottoSession] = await readStoredSessions(services);

    await store.runThunk(editSession(misoSession.id, { ...sharedInput, catIds: ['miso'] }, null));

    expect(listPhotoFiles(services)).toEqual([ottoSession.photoUri]);
  });
});

describe('logSessions', () => {
  it('stores a note of 500 emoji that the next launch can read', async () => {
    const { services, store } = await launchWithSessions();
    const note = '🐈‍⬛'.repeat(500);

    await store.runThunk(logSessions(buildSessionInput('2027-03-01T09:00', { note }), null));

    expect(await readStoredSessions(services)).toMatchObject([{ note }]);
  });
});

describe('editSession', () => {
  const session = buildSession('2027-03-01T09:00', {
    photoUri: 'play.jpg',
    fromReminderSlotId: 'miso-morning',
  });
  const input = buildSessionInput(session.localStartAt);
  const storedPhoto = { kind: 'stored', photoUri: 'play.jpg' };

  it('changes only the edited field and updatedAt', async () => {
    const { services, store } = await launchWithSessions([session]);

    await store.runThunk(editSession(session.id, { ...input, toy: 'ball' }, storedPhoto));

    expect(await readStoredSessions(services)).toEqual([
      { ...session, toy: 'ball', updatedAt: toInstant('2027-03-01T12:00') },
    ]);
    expect(listPhotoFiles(services)).toEqual(['play.jpg']);
  });

  it('moves a session to another month', async () => {
    const { services, store } = await launchWithSessions([session]);

    await store.runThunk(
      editSession(session.id, buildSessionInput('2027-02-28T09:00'), storedPhoto),
    );

    expect((await readStoredData(services)).sessionsByMonth).toEqual({
      '2027-02': [expect.objectContaining({ id: session.id })],
    });
  });

  it('drops the reminder slot when the session moves to another cat', async () => {
    const { services, store } = await launchWithSessions([session]);

    await store.runThunk(editSession(session.id, { ...input, catIds: ['otto'] }, storedPhoto));

    expect(await readStoredSessions(services)).toMatchObject([
      { catId: 'otto', fromReminderSlotId: null },
    ]);
  });

  it('rejects a cat that does not exist', async () => {
    const { store } = await launchWithSessions([session]);

    const result = store.runThunk(editSession(session.id, { ...input, catIds: ['fig'] }, null));

    await expect(result).rejects.toThrow('No cat has id fig');
  });

  it('deletes the file of a replaced photo', async () => {
    const { services, store } = await launchWithSessions([session]);

    await store.runThunk(editSession(session.id, input, await takePhoto(services)));

    const [{ photoUri }] = await readStoredSessions(services);
    expect(photoUri).not.toBe('play.jpg');
    expect(listPhotoFiles(services)).toEqual([photoUri]);
  });

  it('awards a sticker that the edit earns', async () => {
    const { store } = await launchWithSessions([session]);

    await store.runThunk(
      editSession(session.id, buildSessionInput('2027-03-01T04:00'), storedPhoto),
    );

    expect(listAwards(store)).toContain('miso nightOwl');
  });

  it('never revokes a sticker', async () => {
    const { store } = await launchWithSessions([session]);
    await store.runThunk(
      editSession(session.id, buildSessionInput('2027-03-01T04:00'), storedPhoto),
    );

    await store.runThunk(editSession(session.id, input, storedPhoto));

    expect(listAwards(store)).toContain('miso nightOwl');
  });

  it('does not count the replaced toy toward All Four', async () => {
    const { store } = await launchWithSessions([
      session,
      buildSession('2027-02-27T09:00', { toy: 'laser' }),
      buildSession('2027-02-28T09:00', { toy: 'feather' }),
    ]);

    await store.runThunk(editSession(session.id, { ...input, toy: 'ball' }, storedPhoto));

    expect(listAwards(store)).not.toContain('miso allFour');
  });
});
