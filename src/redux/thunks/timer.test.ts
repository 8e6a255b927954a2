import {
  buildSession,
  buildSessionInput,
  toInstant,
  TWO_CATS,
} from '../../../test/support/builders';
import { createTestServices } from '../../../test/support/createTestServices';
import { launchStore } from '../../../test/support/launchStore';
import { createTimer, pauseTimer } from '../../domain/playTimer';
import { deleteCat, setCatArchived } from './cats';
import { logSessions } from './sessions';
import { startPlayTimer, updatePlayTimer } from './timer';

const TIMER = createTimer(['miso', 'otto'], 'laser', Date.parse(toInstant('2027-03-01T11:50')));
const SESSION = buildSession('2027-03-01T09:00', { toy: 'ball' });

async function launchWithTimer(timer) {
  return launchStore(await createTestServices({ cats: TWO_CATS, sessions: [SESSION], timer }));
}

describe('the stored timer', () => {
  it('starts with one cat and its last toy', async () => {
    const store = await launchWithTimer(null);

    await store.runThunk(startPlayTimer('miso'));

    expect(store.getData().timer).toMatchObject({ catIds: ['miso'], toy: 'ball' });
  });

  it('is not restarted by a second start', async () => {
    const store = await launchWithTimer(TIMER);

    await store.runThunk(startPlayTimer('miso'));

    expect(store.getData().timer).toEqual(TIMER);
  });

  it('is not recreated by an update after it has ended', async () => {
    const store = await launchWithTimer(null);

    await store.runThunk(updatePlayTimer(pauseTimer));

    expect(store.getData().timer).toBeNull();
  });

  it('keeps running when an unrelated session is logged', async () => {
    const store = await launchWithTimer(TIMER);

    await store.runThunk(logSessions(buildSessionInput('2027-03-01T09:00'), null));

    expect(store.getData().timer).toEqual(TIMER);
  });

  it('continues without a cat that is archived', async () => {
    const store = await launchWithTimer(TIMER);

    await store.runThunk(setCatArchived('miso', true));

    expect(store.getData().timer).toEqual({ ...TIMER, catIds: ['otto'] });
  });

  it('ends when its only cat is deleted', async () => {
    const store = await launchWithTimer({ ...TIMER, catIds: ['miso'] });

    await store.runThunk(deleteCat('miso'));

    expect(store.getData().timer).toBeNull();
  });
});
