import { listAllSessions } from '../../src/domain/sessionQueries';
import { loadState } from '../../src/storage/loadState';

/** Returns the data that the next launch would load. */
export const readStoredData = async ({ storage }) => (await loadState(storage)).data;

/** Returns the stored sessions, newest first. */
export const readStoredSessions = async services =>
  listAllSessions((await readStoredData(services)).sessionsByMonth);

/** Returns the name of every file on the fake phone, in any directory. */
export const listFileNames = ({ files }) =>
  [...files.contents.keys()].map(path => path.split('/').at(-1));
