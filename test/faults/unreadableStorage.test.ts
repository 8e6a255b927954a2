import { selectLoadStatus, selectUnreadableMonths } from '../../src/redux/selectors/runtime';
import { deleteAllData, loadData } from '../../src/redux/thunks/appData';
import { editSession } from '../../src/redux/thunks/sessions';
import { changeSettings } from '../../src/redux/thunks/settings';
import { getPhotoPath } from '../../src/storage/photoFiles';
import { exportArchive, restoreArchive } from '../support/backupActions';
import { toInstant } from '../support/builders';
import { launchStore } from '../support/launchStore';
import { launchPhone, SAMPLE_DIARY } from '../support/sampleDiary';
import { listPhotoFiles, readDiary } from '../support/storedRecords';

const ALL_PHOTOS = ['miso.jpg', 'february.jpg', 'january.jpg'];
const TRUNCATED_JSON = '[{"id":"january","no';

const launchWithJanuary = value => launchPhone(SAMPLE_DIARY, { 'sessions/2027-01': value });

function moveSessionToJanuary(store) {
  const localStartAt = '2027-01-20T10:00';
  return store.runThunk(
    editSession(
      'latest',
      { catIds: ['otto'], localStartAt, startAt: toInstant(localStartAt) },
      null,
    ),
  );
}

describe('an unreadable month', () => {
  it.each([TRUNCATED_JSON, '', 'null', '{}', '[null]', '[{"id":1}]'])(
    'stored as %j is reported while the other months load',
    async value => {
      const { store } = await launchWithJanuary(value);

      expect(selectUnreadableMonths(store.getState())).toEqual(['2027-01']);
      expect(Object.keys(store.getData().sessionsByMonth)).toEqual(['2027-02']);
    },
  );

  it('is not overwritten by a session saved in it', async () => {
    const { services, store } = await launchWithJanuary(TRUNCATED_JSON);

    await moveSessionToJanuary(store);

    expect(services.storage.values.get('sessions/2027-01')).toBe(TRUNCATED_JSON);
  });

  it('keeps a session saved in it across a restart', async () => {
    const { services, store } = await launchWithJanuary(TRUNCATED_JSON);
    await moveSessionToJanuary(store);

    const restartedStore = await launchStore(services);

    expect(restartedStore.getData().sessionsByMonth['2027-01']).toMatchObject([{ id: 'latest' }]);
  });

  it('keeps its photos', async () => {
    const { services } = await launchWithJanuary(TRUNCATED_JSON);

    expect(listPhotoFiles(services)).toEqual(ALL_PHOTOS);
  });

  it('is erased from quarantine by "Delete all data"', async () => {
    const phone = await launchWithJanuary(TRUNCATED_JSON);
    await restoreArchive(phone, await exportArchive(phone));

    await phone.store.runThunk(deleteAllData());

    expect([...phone.services.storage.values.values()]).not.toContain(TRUNCATED_JSON);
    expect(phone.services.files.contents.size).toBe(0);
  });
});

describe('a failed read', () => {
  async function launchWithFailedRead() {
    const { services } = await launchPhone();
    services.storage.failNextRead();
    return { services, store: await launchStore(services) };
  }

  it('deletes no photo', async () => {
    const { services } = await launchWithFailedRead();

    expect(listPhotoFiles(services)).toEqual(ALL_PHOTOS);
  });

  it('allows no write', async () => {
    const { store } = await launchWithFailedRead();

    await expect(store.runThunk(changeSettings({ accent: 'pink' }))).rejects.toThrow(
      'loadStatus is unreadable',
    );
  });

  it('can be retried', async () => {
    const phone = await launchWithFailedRead();

    await phone.store.runThunk(loadData());

    expect(readDiary(phone)).toEqual(readDiary(await launchPhone()));
  });
});

it.each([
  ['2', 'unsupportedVersion'],
  ['x', 'unreadable'],
])('maps a schemaVersion of %j to the loadStatus %s', async (schemaVersion, expectedStatus) => {
  const { store } = await launchPhone(SAMPLE_DIARY, { schemaVersion });

  expect(selectLoadStatus(store.getState())).toBe(expectedStatus);
});

it('deletes only unreferenced photos after a complete read', async () => {
  const { services } = await launchPhone();
  await services.files.writeText(getPhotoPath(services.files, 'orphan.jpg'), 'Orphan');

  await launchStore(services);

  expect(listPhotoFiles(services)).toEqual(ALL_PHOTOS);
});
