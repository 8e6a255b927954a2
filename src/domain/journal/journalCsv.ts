import Papa from 'papaparse';
import { MOOD_LABELS, TOY_LABELS } from '../../constants/labels';
import { getLocalDate, getTimeOfDay } from '../../utils/localDates';
import { getSessionCat, type Journal } from './journal';

const COLUMN_NAMES = ['Date', 'Time', 'Cat', 'Minutes', 'Toy', 'Mood', 'Note', 'Photo'];

/** Papa Parse's default pattern does not match a value that has more than one line. */
const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/;

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function buildJournalCsv(journal: Journal): string {
  const rows = journal.sessions.map(session => [
    getLocalDate(session.localStartAt),
    getTimeOfDay(session.localStartAt),
    getSessionCat(journal, session).name,
    session.durationMin,
    TOY_LABELS[session.toy],
    MOOD_LABELS[session.mood],
    session.note,
    session.photoUri === null ? 'No' : 'Yes',
  ]);
  const csv = Papa.unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${Papa.BYTE_ORDER_MARK}${csv}`;
}
