import { mapValues } from 'es-toolkit/object';
import { deburr } from 'es-toolkit/string';
import { weakMapMemoize } from 'reselect';
import { MOOD_LABELS, TOY_LABELS } from '../constants/labels';
import type { Session } from '../types/session';

const ACCENTS_AND_VARIATION_SELECTORS = /[\u0300-\u036f]|\ufe0f/g;
const APOSTROPHES = /[‘’ʼ`´′]/g;
const QUOTATION_MARKS = /[“”„]/g;
/** After decomposition, only letters such as ø and ł remain in this range. */
const EXTENDED_LATIN_LETTERS = /[\u00c0-\u017f]/g;

/** Removes differences of case, accent, character width and quote style. */
function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .replace(QUOTATION_MARKS, '"')
    .normalize('NFKD')
    .replace(ACCENTS_AND_VARIATION_SELECTORS, '')
    .replace(EXTENDED_LATIN_LETTERS, deburr)
    .toUpperCase();
}

export function parseSearchWords(query: string): string[] {
  return normalizeText(query)
    .split(/\s+/)
    .filter(word => word !== '');
}

const NORMALIZED_LABELS = mapValues({ ...TOY_LABELS, ...MOOD_LABELS }, normalizeText);
const ALL_LABELS_TEXT = Object.values(NORMALIZED_LABELS).join(' ');

/** Returns one normalized line per session, so a single scan can exclude a whole month. */
const buildNotesText = weakMapMemoize((sessions: readonly Session[]) =>
  normalizeText(sessions.map(({ note }) => note.replaceAll('\n', ' ')).join('\n')),
);

function matchesAllWords(
  { toy, mood }: Session,
  normalizedNote: string,
  words: readonly string[],
): boolean {
  return words.every(
    word =>
      normalizedNote.includes(word) ||
      NORMALIZED_LABELS[toy].includes(word) ||
      NORMALIZED_LABELS[mood].includes(word),
  );
}

/** Returns the sessions whose note, toy label and mood label together contain all of `words`. */
export function searchSessions(
  sessions: readonly Session[],
  words: readonly string[],
): readonly Session[] {
  if (words.length === 0) {
    return sessions;
  }
  // A word that is in no label must be in the note, which excludes most months and sessions early.
  const noteWords = words.filter(word => !ALL_LABELS_TEXT.includes(word));
  const notesText = buildNotesText(sessions);
  if (!noteWords.every(word => notesText.includes(word))) {
    return [];
  }
  const [firstNoteWord = ''] = noteWords;
  const notes = notesText.split('\n');
  return sessions.filter((session, index) => {
    const note = notes[index] ?? '';
    return note.includes(firstNoteWord) && matchesAllWords(session, note, words);
  });
}
