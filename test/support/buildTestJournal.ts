import { buildJournal } from '../../src/domain/journal/journal';
import { buildData } from './builders';

/** Returns the journal of `records` for 1 to 7 March 2027. `catId` defaults to every cat. */
export function buildTestJournal({ catId = null, ...records }) {
  const { cats, sessionsByMonth } = buildData(records);
  return buildJournal(cats, sessionsByMonth, catId, {
    startDate: '2027-03-01',
    endDate: '2027-03-07',
  });
}
