import { buildSession } from '../../test/support/builders';
import {
  addSessions,
  groupSessionsByMonth,
  removeCatSessions,
  removeSession,
} from './sessionsByMonth';

describe('sessions by month', () => {
  const februarySession = buildSession('2027-02-28T23:30');
  const marchSession = buildSession('2027-03-02T09:00', { catId: 'otto' });
  const sessionsByMonth = groupSessionsByMonth([februarySession, marchSession]);

  it('are grouped by their local start, not their UTC start', () => {
    expect(sessionsByMonth).toEqual({ '2027-02': [februarySession], '2027-03': [marchSession] });
  });

  it('stay sorted newest first when an earlier session is added', () => {
    const earlierSession = buildSession('2027-03-01T09:00');

    expect(addSessions(sessionsByMonth, [earlierSession])['2027-03']).toEqual([
      marchSession,
      earlierSession,
    ]);
  });

  it.each([
    ['addSessions', addSessions, [buildSession('2027-03-01T09:00')]],
    ['removeSession', removeSession, marchSession],
    ['removeCatSessions', removeCatSessions, 'otto'],
  ])('keep the array of an unchanged month in %s', (_, changeSessions, argument) => {
    expect(changeSessions(sessionsByMonth, argument)['2027-02']).toBe(sessionsByMonth['2027-02']);
  });
});
