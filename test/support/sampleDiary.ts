import { buildCat, buildPrefs, buildSession, buildSlot } from './builders';
import { createTestServices } from './createTestServices';
import { launchStore } from './launchStore';

/** Two cats, three sessions in two months, and three photos. */
export const SAMPLE_DIARY = {
  cats: [buildCat('Miso', { photoUri: 'miso.jpg' }), buildCat('Otto')],
  slots: [buildSlot('18:00')],
  prefs: [buildPrefs()],
  sessions: [
    buildSession('2027-01-10T18:00', { id: 'january', photoUri: 'january.jpg', note: 'Crème 🐾' }),
    buildSession('2027-02-10T18:00', { id: 'february', photoUri: 'february.jpg' }),
    buildSession('2027-02-11T18:00', { id: 'latest', catId: 'otto' }),
  ],
};

/** Has no cat and no month in common with `SAMPLE_DIARY`, but uses one of its photo names. */
export const OTHER_DIARY = {
  cats: [buildCat('Fig')],
  slots: [buildSlot('07:30', { catId: 'fig' })],
  prefs: [buildPrefs({ catId: 'fig' })],
  sessions: [
    buildSession('2026-01-05T09:00', { id: 'fig-play', catId: 'fig', photoUri: 'january.jpg' }),
  ],
};

/** Starts a store on a new fake phone. `storedValues` overwrites raw values first, by key. */
export async function launchPhone(records = SAMPLE_DIARY, storedValues = {}) {
  const services = await createTestServices(records);
  await services.storage.setMany(storedValues);
  return { services, store: await launchStore(services) };
}
