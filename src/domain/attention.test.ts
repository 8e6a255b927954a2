import { buildCat, buildDeviceTime, buildSession, toInstant } from '../../test/support/builders';
import { findCatNeedingAttention } from './attention';
import { groupSessionsByMonth } from './sessionsByMonth';

function findCatName(cats, sessions) {
  const deviceTime = buildDeviceTime('2027-03-10T12:00');
  return findCatNeedingAttention(cats, groupSessionsByMonth(sessions), deviceTime)?.cat.name;
}

describe('the cat that needs attention, among several', () => {
  const cats = [buildCat('Miso'), buildCat('Otto')];

  it('has the fewest minutes today and in the six days before', () => {
    const sessions = [
      buildSession('2027-03-04T00:00', { durationMin: 11 }),
      buildSession('2027-03-03T23:59', { catId: 'otto', durationMin: 60 }),
      buildSession('2027-03-10T09:00', { catId: 'otto', durationMin: 10 }),
    ];

    expect(findCatName(cats, sessions)).toBe('Otto');
  });

  it('has the longest time since play when minutes tie', () => {
    const sessions = [
      buildSession('2027-02-02T09:00'),
      buildSession('2027-01-20T09:00', { catId: 'otto' }),
    ];

    expect(findCatName(cats, sessions)).toBe('Otto');
  });

  it('is one that has never played when minutes tie', () => {
    expect(findCatName(cats, [buildSession('2027-02-02T09:00')])).toBe('Otto');
  });

  it('is never archived', () => {
    const archivedCat = buildCat('Fig', { archived: true });

    expect(findCatName([archivedCat, ...cats], [buildSession('2027-03-10T09:00')])).toBe('Otto');
  });
});

describe('the only active cat', () => {
  it.each([
    ['needs attention 48 hours', '2027-03-08T12:00', 'Miso'],
    ['needs no attention less than 48 hours', '2027-03-08T12:01', undefined],
  ])('%s after its last session', (_, startTime, expectedName) => {
    const cats = [buildCat('Miso'), buildCat('Fig', { archived: true })];

    expect(findCatName(cats, [buildSession(startTime)])).toBe(expectedName);
  });

  it.each([
    ['needs attention 48 hours', '2027-03-08T12:00', 'Miso'],
    ['needs no attention less than 48 hours', '2027-03-08T12:01', undefined],
  ])('%s after it was added, if it has not played', (_, creationTime, expectedName) => {
    const cats = [buildCat('Miso', { createdAt: toInstant(creationTime) })];

    expect(findCatName(cats, [])).toBe(expectedName);
  });
});
