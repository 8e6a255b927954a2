import { memoize } from 'es-toolkit/function';
import { escape as escapeHtml } from 'es-toolkit/string';
import { MOOD_LABELS, TOY_LABELS } from '../../constants/labels';
import type { Cat } from '../../types/cat';
import type { Session } from '../../types/session';
import type { Accent } from '../../types/settings';
import type { TimeOfDay } from '../../types/time';
import { formatTimeOfDay, formatWallClock } from '../../utils/dateFormats';
import { getTimeOfDay } from '../../utils/localDates';
import { formatCount, formatMinutes } from '../../utils/textFormats';
import { summarizeCatNames } from '../cats';
import { groupIntoDays, type DiaryDay } from '../diary';
import { filterByCat } from '../sessionQueries';
import { getSessionCat, listCoverTotals, type Journal } from './journal';
import { buildJournalCss, getCatColorClass } from './journalCss';
import { renderDrawnPortrait } from './journalPortrait';
import { formatJournalRange } from './journalRange';

/** Base64 JPEG data by `photoUri`. */
export type Thumbnails = ReadonlyMap<string, string>;

interface HtmlOptions {
  /** A photo that has no thumbnail is omitted. */
  thumbnails: Thumbnails;
  is24Hour: boolean;
  accent: Accent;
}

interface RenderContext {
  journal: Journal;
  thumbnails: Thumbnails;
  formatTime(time: TimeOfDay): string;
}

/** Android's converter enables JavaScript and file access, and the journal needs neither. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function renderPhoto(photoUri: string | null, className: string, thumbnails: Thumbnails): string {
  const base64 = photoUri === null ? undefined : thumbnails.get(photoUri);
  return base64 ? `<img class="${className}" alt="" src="data:image/jpeg;base64,${base64}">` : '';
}

/** A single cat has no caption, which would repeat the title and the totals. */
function renderCoverCat(cat: Cat, { journal, thumbnails }: RenderContext): string {
  const sessionCount = filterByCat(journal.sessions, cat.id).length;
  const caption = `<b>${escapeHtml(cat.name)}</b> ${formatCount(sessionCount, 'session')}`;
  return `<div class="cat ${getCatColorClass(cat)}">
${renderPhoto(cat.photoUri, 'portrait', thumbnails) || renderDrawnPortrait(cat.coat)}
${journal.cats.length > 1 ? caption : ''}
</div>`;
}

function renderCover(context: RenderContext): string {
  const { journal } = context;
  const totals = listCoverTotals(journal).map(
    ({ value, label }) => `<p class="total"><b>${value}</b> ${label}</p>`,
  );
  return `<header class="cover">
<p class="overline">Pouncebook play journal</p>
<h1>${escapeHtml(summarizeCatNames(journal.cats))}</h1>
<p class="range">${formatJournalRange(journal.range)}</p>
<div>${journal.cats.map(cat => renderCoverCat(cat, context)).join('')}</div>
<div class="totals">${totals.join('\n')}</div>
</header>`;
}

function renderEntry(session: Session, { journal, thumbnails, formatTime }: RenderContext): string {
  const { localStartAt, durationMin, toy, mood, note, photoUri } = session;
  const cat = getSessionCat(journal, session);
  const details = [formatTime(getTimeOfDay(localStartAt)), TOY_LABELS[toy], MOOD_LABELS[mood]];
  return `<article class="entry ${getCatColorClass(cat)}"><div class="card">
${renderPhoto(photoUri, 'thumbnail', thumbnails)}
<p class="summary"><b><bdi>${escapeHtml(cat.name)}</bdi> · ${durationMin} min</b>
<span class="details">${details.join(' · ')}</span></p>
${note === '' ? '' : `<p class="note" dir="auto">${escapeHtml(note)}</p>`}
</div></article>`;
}

/** The heading shares a block with the first entry, because WebKit ignores `break-after: avoid`. */
function renderDay({ date, totalMin, sessions }: DiaryDay, context: RenderContext): string {
  const dateText = formatWallClock(date, 'dddd, D MMMM YYYY');
  const heading = `<h2>${dateText} <small>${formatMinutes(totalMin)}</small></h2>`;
  const blocks = sessions.map(
    (session, index) =>
      `<div class="unbreakable">${index === 0 ? heading : ''}${renderEntry(session, context)}</div>`,
  );
  return `<section>${blocks.join('\n')}</section>`;
}

/** Returns a self-contained document for printing. */
export function buildJournalHtml(
  journal: Journal,
  { thumbnails, is24Hour, accent }: HtmlOptions,
): string {
  // Memoized because dayjs is slow on Hermes, and a day has only 1,440 distinct times.
  const formatTime = memoize((time: TimeOfDay) => formatTimeOfDay(time, is24Hour));
  const context = { journal, thumbnails, formatTime };
  const days = groupIntoDays(journal.sessions).map(day => renderDay(day, context));
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Pouncebook play journal</title>
<style>${buildJournalCss(accent)}</style>
</head>
<body>
${renderCover(context)}
${days.join('\n')}
</body>
</html>`;
}
