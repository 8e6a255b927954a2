import {
  buildCat,
  buildPrefs,
  buildSession,
  buildSlot,
  toInstant,
} from '../../../test/support/builders';
import { launchPhone } from '../../../test/support/sampleDiary';
import {
  listFileNames,
  readStoredData,
  readStoredSessions,
} from '../../../test/support/storedRecords';
import { pickPhoto } from '../../storage/photoFiles';
import { addCat, deleteCat, editCat, setCatArchived } from './cats';

const CAT_IDS = ['miso', 'otto'];

const RECORDS = {
  cats: [buildCat('Miso', { photoUri: 'miso.jpg' }), buildCat('Otto')],
  slots: CAT_IDS.map(catId => buildSlot('18:00', { catId })),
  prefs: CAT_IDS.map(catId => buildPrefs({ catId })),
  sessions: CAT_IDS.map(catId =>
    buildSession('2027-02-01T09:00', { catId, photoUri: `${catId}-play.jpg` }),
  ),
  awards: CAT_IDS.map(catId => ({
    id: `${catId}-award`,
    catId,
    stickerKey: 'firstPounce',
    awardedAt: toInstant('2027-02-01T09:00'),
  })),
};

const INPUT = { name: 'Fig', coat: 'black', energy: 'Chill', dailyGoalMin: 20 };

describe('addCat', () => {
  it('stores the photo under a name relative to the photo directory', async () => {
    const { services, store } = await launchPhone(RECORDS);
    const { files } = services;
    const { path } = await pickPhoto(services, 'library');

    const cat = await store.runThunk(addCat(INPUT, { kind: 'temporary', path }));

    expect(files.readBytes(`${files.photoDirectory}/${cat.photoUri}`)).toEqual(
      files.readBytes(path),
    );
  });

  it('stores a name of 30 emoji that the next launch can read', async () => {
    const { services, store } = await launchPhone(RECORDS);
    const name = '🐈‍⬛'.repeat(30);

    await store.runThunk(addCat({ ...INPUT, name }, null));

    expect((await readStoredData(services)).cats.at(-1).name).toBe(name);
  });

  it('reuses the chart color of a deleted cat', async () => {
    const { store } = await launchPhone(RECORDS);
    await store.runThunk(deleteCat('miso'));

    await store.runThunk(addCat(INPUT, null));

    expect(store.getData().cats).toMatchObject([
      { name: 'Otto', colorIndex: 1 },
      { name: 'Fig', colorIndex: 0 },
    ]);
  });
});

describe('editCat', () => {
  it('deletes the file of a removed photo', async () => {
    const { services, store } = await launchPhone(RECORDS);

    await store.runThunk(editCat('miso', INPUT, null));

    expect(listFileNames(services)).toEqual(['miso-play.jpg', 'otto-play.jpg']);
  });
});

describe('setCatArchived', () => {
  it('keeps the schedule and stickers', async () => {
    const { services, store } = await launchPhone(RECORDS);

    await store.runThunk(setCatArchived('miso', true));

    expect(await readStoredData(services)).toMatchObject({
      cats: [{ archived: true }, { archived: false }],
      slots: RECORDS.slots,
      awards: RECORDS.awards,
    });
  });
});

describe('deleteCat', () => {
  it('removes the sessions, photos, reminders and stickers of that cat only', async () => {
    const { services, store } = await launchPhone(RECORDS);

    await store.runThunk(deleteCat('miso'));

    const ottoRecords = [{ catId: 'otto' }];
    expect(await readStoredData(services)).toMatchObject({
      cats: [{ id: 'otto' }],
      slots: ottoRecords,
      prefs: ottoRecords,
      awards: ottoRecords,
    });
    expect(await readStoredSessions(services)).toMatchObject(ottoRecords);
    expect(listFileNames(services)).toEqual(['otto-play.jpg']);
  });
});
