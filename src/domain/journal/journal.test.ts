import { buildCat, buildSession } from '../../../test/support/builders';
import { buildTestJournal } from '../../../test/support/buildTestJournal';
import {
  findExceededPdfLimit,
  getJournalFileName,
  listCoverTotals,
  MAX_PDF_PHOTOS,
  MAX_PDF_SESSIONS,
} from './journal';

const TWO_CAT_RECORDS = {
  cats: [buildCat('Miso'), buildCat('Otto', { archived: true })],
  sessions: [buildSession('2027-03-01T09:00'), buildSession('2027-03-02T09:00', { catId: 'otto' })],
};

describe('buildJournal', () => {
  it('includes the first and last minute of the range, oldest first', () => {
    const startTimes = [
      '2027-03-08T00:00',
      '2027-03-07T23:59',
      '2027-03-01T00:00',
      '2027-02-28T23:59',
    ];

    const { sessions } = buildTestJournal({ sessions: startTimes.map(time => buildSession(time)) });

    expect(sessions.map(session => session.localStartAt)).toEqual([
      '2027-03-01T00:00',
      '2027-03-07T23:59',
    ]);
  });

  it('excludes the other cats when one is selected', () => {
    const journal = buildTestJournal({ ...TWO_CAT_RECORDS, catId: 'miso' });

    expect(journal).toMatchObject({ cats: [{ id: 'miso' }], sessions: [{ catId: 'miso' }] });
  });

  it('omits a session whose cat does not exist, as the diary does', () => {
    const journal = buildTestJournal({ ...TWO_CAT_RECORDS, cats: [buildCat('Miso')] });

    expect(journal.sessions).toMatchObject([{ catId: 'miso' }]);
  });

  it('includes an archived cat among all cats', () => {
    expect(buildTestJournal(TWO_CAT_RECORDS).cats).toMatchObject([{ id: 'miso' }, { id: 'otto' }]);
  });
});

describe('listCoverTotals', () => {
  it('counts sessions, minutes and photos', () => {
    const journal = buildTestJournal({
      sessions: [
        buildSession('2027-03-01T09:00', { durationMin: 5, photoUri: 'a.jpg' }),
        buildSession('2027-03-02T09:00', { durationMin: 20 }),
      ],
    });

    expect(listCoverTotals(journal)).toEqual([
      { value: '2', label: 'sessions' },
      { value: '25', label: 'minutes' },
      { value: '1', label: 'photo' },
    ]);
  });

  it('omits photos when there are none', () => {
    const totals = listCoverTotals(buildTestJournal(TWO_CAT_RECORDS));

    expect(totals.map(total => total.label)).toEqual(['sessions', 'minutes']);
  });
});

describe('findExceededPdfLimit', () => {
  it.each([
    [MAX_PDF_SESSIONS, MAX_PDF_PHOTOS, null],
    [MAX_PDF_SESSIONS + 1, 0, { unit: 'session', maxCount: MAX_PDF_SESSIONS }],
    [MAX_PDF_SESSIONS, MAX_PDF_PHOTOS + 1, { unit: 'photo', maxCount: MAX_PDF_PHOTOS }],
  ])('for %i sessions and %i photos returns %j', (sessionCount, photoCount, expected) => {
    const sessions = Array(sessionCount).fill(buildSession('2027-03-01T09:00'));

    expect(findExceededPdfLimit({ sessions, photoCount })).toEqual(expected);
  });
});

describe('getJournalFileName', () => {
  it.each([
    ['Miso', 'Pouncebook-Miso'],
    ['Crème Brûlée', 'Pouncebook-Creme-Brulee'],
    ['../AC/DC: 100%?', 'Pouncebook-AC-DC-100'],
    ['みそ🐈', 'Pouncebook'],
  ])('starts the file name for the cat %s with %s', (name, prefix) => {
    const journal = buildTestJournal({
      cats: [buildCat('Miso', { name })],
      sessions: [buildSession('2027-03-01T09:00')],
    });

    expect(getJournalFileName(journal, 'pdf')).toBe(`${prefix}-2027-03-01-to-2027-03-07.pdf`);
  });

  it('names no cat when the journal has several', () => {
    const fileName = getJournalFileName(buildTestJournal(TWO_CAT_RECORDS), 'csv');

    expect(fileName).toBe('Pouncebook-2027-03-01-to-2027-03-07.csv');
  });
});
