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

/** Returns one normalized line per session, so a single scan can exclude a whole month. */
const buildSearchText = weakMapMemoize((sessions: readonly Session[]) =>
  normalizeText(
    sessions
      .map(
        ({ note, toy, mood }) =>
          `${note.replaceAll('\n', ' ')} ${TOY_LABELS[toy]} ${MOOD_LABELS[mood]}`,
      )
      .join('\n'),
  ),
);

/** Returns the sessions whose note, toy label and mood label together contain all of `words`. */
export function searchSessions(
  sessions: readonly Session[],
  words: readonly string[],
): readonly Session[] {
  if (words.length === 0) {
    return sessions;
  }
  const containsAllWords = (text = '') => words.every(word => text.includes(word));
  const searchText = buildSearchText(sessions);
  if (!containsAllWords(searchText)) {
    return [];
  }
  const lines = searchText.split('\n');
  return sessions.filter((_, index) => containsAllWords(lines[index]));
}
