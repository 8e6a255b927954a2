import { buildSession } from '../../test/support/builders';
import { buildDiaryPage, findMemory, findNextPlayDate } from './diary';
import { groupSessionsByMonth } from './sessionsByMonth';

const SESSIONS_BY_MONTH = groupSessionsByMonth([
  buildSession('2026-12-31T09:00', { note: 'Tinsel' }),
  buildSession('2027-02-01T09:00', { catId: 'otto', note: 'Tinsel' }),
  buildSession('2027-02-02T09:00'),
  buildSession('2027-02-02T18:00'),
]);

describe('buildDiaryPage', () => {
  const NO_FILTER = { catId: null, query: '', endDate: null };
  const listDates = page => page.days.map(day => day.date);

  it('ends a page after a whole day', () => {
    const page = buildDiaryPage(SESSIONS_BY_MONTH, NO_FILTER, 1);

    expect(page).toMatchObject({ days: [{ date: '2027-02-02', totalMin: 20 }], hasMore: true });
  });

  it('reports no more days when the last one fills the page', () => {
    expect(buildDiaryPage(SESSIONS_BY_MONTH, NO_FILTER, 4).hasMore).toBe(false);
  });

  it('starts on endDate', () => {
    const page = buildDiaryPage(SESSIONS_BY_MONTH, { ...NO_FILTER, endDate: '2027-02-01' }, 10);

    expect(listDates(page)).toEqual(['2027-02-01', '2026-12-31']);
  });

  it('applies the cat and the query to the whole diary before the limit', () => {
    const filter = { ...NO_FILTER, catId: 'miso', query: 'tinsel' };

    expect(listDates(buildDiaryPage(SESSIONS_BY_MONTH, filter, 1))).toEqual(['2026-12-31']);
  });
});

describe('findNextPlayDate', () => {
  it.each([
    ['skips months without play', '2026-12-31', null, '2027-02-01'],
    ['skips the days of other cats', '2026-12-31', 'miso', '2027-02-02'],
    ['is null on the last day with play', '2027-02-02', null, null],
  ])('%s', (_, date, catId, expectedDate) => {
    expect(findNextPlayDate(SESSIONS_BY_MONTH, date, catId)).toBe(expectedDate);
  });
});

describe('findMemory', () => {
  const yearOldSession = buildSession('2026-03-28T09:00', { note: 'Tiny' });
  const monthOldSession = buildSession('2027-02-28T09:00', { note: 'Bigger' });
  const findMemoryOn = (today, sessions) =>
    findMemory(groupSessionsByMonth(sessions), today, 'miso');

  it('finds a note from a month ago today', () => {
    expect(findMemoryOn('2027-03-28', [monthOldSession])).toEqual({
      age: 'month',
      session: monthOldSession,
    });
  });

  it('prefers a year ago to a month ago', () => {
    expect(findMemoryOn('2027-03-28', [monthOldSession, yearOldSession])).toEqual({
      age: 'year',
      session: yearOldSession,
    });
  });

  it('prefers a photo to a note', () => {
    const photoSession = buildSession('2027-02-28T08:00', { photoUri: 'play.jpg' });

    expect(findMemoryOn('2027-03-28', [monthOldSession, photoSession]).session).toBe(photoSession);
  });

  it('ignores a session with no photo or note', () => {
    expect(findMemoryOn('2027-03-28', [{ ...monthOldSession, note: '' }])).toBeNull();
  });

  it('ignores other cats', () => {
    expect(findMemoryOn('2027-03-28', [{ ...monthOldSession, catId: 'otto' }])).toBeNull();
  });

  it('is null on a day number that the month before lacks', () => {
    const sessions = [monthOldSession, buildSession('2027-03-03T09:00', { note: 'Recent' })];

    expect(findMemoryOn('2027-03-31', sessions)).toBeNull();
  });
});
