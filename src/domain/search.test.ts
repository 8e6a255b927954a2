import fc from 'fast-check';
import { buildSession } from '../../test/support/builders';
import { MOOD_LABELS, TOY_LABELS } from '../constants/labels';
import { MOODS, TOYS } from '../types/session';
import { parseSearchWords, searchSessions } from './search';

function listMatchingNotes(query, notes) {
  const sessions = notes.map(note =>
    buildSession('2027-03-01T09:00', { note, toy: 'laser', mood: 'zoomies' }),
  );
  return searchSessions(sessions, parseSearchWords(query)).map(session => session.note);
}

describe('searchSessions', () => {
  it.each([
    ['the toy label', 'LASER', ''],
    ['the displayed mood label', 'full zoomies', ''],
    ['the start of a word', 'curt', 'Curtain'],
    ['words in any order and field', ' sofa  laser under ', 'Under the sofa'],
    ['an accent in the query only', 'café', 'Cafe'],
    ['a combining accent', 'café', 'Cafe\u0301'],
    ['a letter with a stroke', 'soren lodz', 'Søren from Łódź'],
    ['a curly apostrophe in the query only', 'didn’t', "Didn't"],
    ['curly quotation marks in the note only', '"bird"', 'The “bird”'],
    ['an emoji with or without its variation selector', '❤\ufe0f', 'Loved it ❤'],
    ['pattern characters as text', '(1+1)', 'Two toys (1+1)'],
  ])('matches %s', (_, query, note) => {
    expect(listMatchingNotes(query, [note])).toEqual([note]);
  });

  it.each([
    ['the cat', 'miso'],
    ['a pattern', 's.*a'],
    ['words that occur in different sessions', 'sofa curtain'],
  ])('does not match %s', (_, query) => {
    expect(listMatchingNotes(query, ['Sofa', 'Curtain'])).toEqual([]);
  });

  it('returns the right session after a note with line breaks', () => {
    expect(listMatchingNotes('sofa', ['One\r\nTwo\nThree', 'Sofa', 'Curtain'])).toEqual(['Sofa']);
  });
});

it('agrees with a substring test of each session for any notes and words', () => {
  const wordArbitrary = fc.constantFrom('happy', 'zoomies', 'ball', 'sofa', 'so', 'e', '\n');
  const textArbitrary = fc.array(wordArbitrary, { maxLength: 3 }).map(words => words.join(' '));
  const sessionArbitrary = fc.record({
    note: textArbitrary,
    toy: fc.constantFrom(...TOYS),
    mood: fc.constantFrom(...MOODS),
  });

  fc.assert(
    fc.property(fc.array(sessionArbitrary), textArbitrary, (sessions, query) => {
      const words = parseSearchWords(query);
      const expectedSessions = sessions.filter(({ note, toy, mood }) =>
        words.every(word =>
          `${note} ${TOY_LABELS[toy]} ${MOOD_LABELS[mood]}`.toUpperCase().includes(word),
        ),
      );

      expect(searchSessions(sessions, words)).toEqual(expectedSessions);
    }),
    { seed: 1, numRuns: 500 },
  );
});
