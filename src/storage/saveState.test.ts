import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { buildData, buildSession } from '../../test/support/builders';
import { EMPTY_DATA } from '../constants/defaults';
import { addSessions } from '../domain/sessionsByMonth';
import { loadState } from './loadState';
import { replaceState, saveState } from './saveState';

const DATA = buildData({ sessions: [buildSession('2027-01-10T18:00')] });

it('saves only the month that changed', async () => {
  const storage = createFakeStorage();
  const sessionsByMonth = addSessions(DATA.sessionsByMonth, [buildSession('2027-02-10T18:00')]);

  await saveState(storage, DATA, { ...DATA, sessionsByMonth });

  expect(await storage.getAllKeys()).toEqual(['sessions/2027-02', 'schemaVersion']);
});

it('saves nothing when no reference changed', async () => {
  const storage = createFakeStorage();

  await saveState(storage, DATA, { ...DATA });

  expect(await storage.getAllKeys()).toEqual([]);
});

it('empties the continuation key of an unreadable month when the state is replaced', async () => {
  const storage = createFakeStorage();
  await saveState(storage, EMPTY_DATA, DATA, ['sessions/2027-01']);

  await replaceState(storage, EMPTY_DATA, {});

  expect((await loadState(storage)).data).toEqual(EMPTY_DATA);
});
