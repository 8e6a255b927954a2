import { uniqBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { deburr } from 'es-toolkit/string';
import { weakMapMemoize } from 'reselect';
import { MOOD_LABELS, TOY_LABELS } from '../constants/labels';
import type { Mood, Session, Toy } from '../types/session';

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

const TOY_TEXTS = mapValues(TOY_LABELS, normalizeText);
const MOOD_TEXTS = mapValues(MOOD_LABELS, normalizeText);

/** Returns one normalized line per session, so a single scan can exclude a whole month. */
const buildNotesText = weakMapMemoize((sessions: readonly Session[]) =>
  normalizeText(sessions.map(({ note }) => note.replaceAll('\n', ' ')).join('\n') + '\n'),
);

interface NoteRequirements {
  /** For each toy and mood, the words that neither label has and that the note must therefore have. */
  wordsByLabels: Record<Toy, Record<Mood, string[]>>;
  distinctWordLists: string[][];
  /** A word that every matching note has, whatever its labels, or the empty string. */
  requiredWord: string;
}

const buildNoteRequirements = weakMapMemoize((words: readonly string[]): NoteRequirements => {
  const wordsByLabels = mapValues(TOY_TEXTS, toyText =>
    mapValues(MOOD_TEXTS, moodText =>
      words.filter(word => !toyText.includes(word) && !moodText.includes(word)),
    ),
  );
  const wordLists = Object.values(wordsByLabels).flatMap(wordsByMood => Object.values(wordsByMood));
  const requiredWord = words.find(word => wordLists.every(list => list.includes(word))) ?? '';
  return { wordsByLabels, distinctWordLists: uniqBy(wordLists, String), requiredWord };
});

function containsAllWords(text: string, words: readonly string[]): boolean {
  return words.every(word => text.includes(word));
}

/** Every line of `text` ends in a line break. Unlike `split`, this copies only the matching lines. */
function visitLinesContaining(
  text: string,
  word: string,
  visitLine: (line: string, lineIndex: number) => void,
) {
  let lineStart = 0;
  let wordStart = text.indexOf(word);
  for (let lineIndex = 0; wordStart !== -1 && lineStart < text.length; lineIndex += 1) {
    const lineEnd = text.indexOf('\n', lineStart);
    if (wordStart <= lineEnd) {
      visitLine(text.slice(lineStart, lineEnd), lineIndex);
      wordStart = text.indexOf(word, lineEnd + 1);
    }
    lineStart = lineEnd + 1;
  }
}

/** Returns the sessions whose note, toy label and mood label together contain all of `words`. */
export function searchSessions(
  sessions: readonly Session[],
  words: readonly string[],
): readonly Session[] {
  if (words.length === 0) {
    return sessions;
  }
  const { wordsByLabels, distinctWordLists, requiredWord } = buildNoteRequirements(words);
  const notesText = buildNotesText(sessions);
  if (!distinctWordLists.some(noteWords => containsAllWords(notesText, noteWords))) {
    return [];
  }
  const matches: Session[] = [];
  visitLinesContaining(notesText, requiredWord, (note, index) => {
    const session = sessions[index];
    if (session && containsAllWords(note, wordsByLabels[session.toy][session.mood])) {
      matches.push(session);
    }
  });
  return matches;
}
