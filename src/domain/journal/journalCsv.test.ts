import Papa from 'papaparse';
import { buildCat, buildSession } from '../../../test/support/builders';
import { buildTestJournal } from '../../../test/support/buildTestJournal';
import { buildJournalCsv } from './journalCsv';

function buildCsv({ name = 'Miso', ...sessionFields } = {}) {
  const cats = [buildCat('Miso', { name })];
  const sessions = [buildSession('2027-03-01T18:05', sessionFields)];
  return buildJournalCsv(buildTestJournal({ cats, sessions }));
}

const parseFirstRow = csv => Papa.parse(csv, { header: true }).data[0];

describe('buildJournalCsv', () => {
  it('starts with a byte order mark', () => {
    expect(buildCsv()[0]).toBe('\ufeff');
  });

  it('writes a header and one row per session', () => {
    const csv = buildCsv({ mood: 'zoomies', note: 'Backflip', photoUri: 'a.jpg' });

    expect(csv.slice(1).split('\r\n')).toEqual([
      'Date,Time,Cat,Minutes,Toy,Mood,Note,Photo',
      '2027-03-01,18:05,Miso,10,Wand,Full zoomies,Backflip,Yes',
    ]);
  });

  it.each(['Café crème 🐈', 'Ran, then slept', 'Said "mrrp"', 'One\nTwo', '1+1=2', 'One\n=2'])(
    'preserves the note %j',
    note => {
      expect(parseFirstRow(buildCsv({ note })).Note).toBe(note);
    },
  );

  it.each(['=1+1', '+1', '-1', '@home', '\tTab', ' =1+1', '=1+1\nSecond line'])(
    'marks the note %j as text',
    note => {
      expect(parseFirstRow(buildCsv({ note })).Note).toBe(`'${note}`);
    },
  );

  it('marks a name that looks like a formula as text', () => {
    expect(parseFirstRow(buildCsv({ name: '=^.^=' })).Cat).toBe("'=^.^=");
  });
});
