import { CHART_COLORS } from '../../constants/palette';
import { buildTheme } from '../../constants/theme';
import type { Cat } from '../../types/cat';
import type { Accent } from '../../types/settings';

const CAT_COLOR_RULES = CHART_COLORS.map(
  (color, index) => `.cat-color-${index} { --cat-color: ${color}; }`,
).join('\n');

/** Returns the class that sets `--cat-color` to the chart color of `cat`. */
export function getCatColorClass(cat: Cat): string {
  return `cat-color-${cat.colorIndex % CHART_COLORS.length}`;
}

/**
 * Uses block layout, because WebKit ignores page break rules in flex and grid containers, and system
 * fonts, because the converter cannot load the app's own.
 */
export function buildJournalCss(accent: Accent): string {
  const { colors } = buildTheme('light', accent);
  return `
@page { margin: 14mm; }
@media screen { html { padding: 4mm; } }
* { box-sizing: border-box; margin: 0; }
body {
  color: ${colors.text};
  font: 10.5pt/1.4 ui-rounded, -apple-system, Roboto, sans-serif;
  overflow-wrap: break-word;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.unbreakable { break-inside: avoid; page-break-inside: avoid; }
${CAT_COLOR_RULES}

.cover {
  padding: 11mm 6mm 9mm;
  border-radius: 8mm;
  background: ${colors.tint};
  color: ${colors.onTint};
  text-align: center;
}
.overline { font-size: 9pt; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
h1 { margin: 1mm 0; font-size: 28pt; font-weight: 800; line-height: 1.2; }
.range { margin-bottom: 3mm; font-size: 13pt; }
.cat { display: inline-block; width: 40mm; padding: 4mm 1mm 0; font-size: 9pt; vertical-align: top; }
.cat b { display: block; font-size: 11pt; }
.portrait {
  width: 24mm;
  height: 24mm;
  border: 1mm solid ${colors.card};
  border-radius: 50%;
  background: ${colors.card};
  object-fit: cover;
}
.totals { margin-top: 4mm; }
.total {
  display: inline-block;
  min-width: 36mm;
  margin: 2mm 1mm 0;
  padding: 3mm;
  border-radius: 5mm;
  background: ${colors.card};
}
.total b { display: block; font-size: 20pt; font-weight: 800; line-height: 1.15; }

h2 { padding: 7mm 0 0.5mm; color: ${colors.action}; font-size: 13pt; font-weight: 800; }
h2 small { margin-left: 2mm; color: ${colors.mutedText}; font-size: 10pt; font-weight: 400; }
.entry { padding-top: 2mm; }
.card { overflow: hidden; padding: 3mm 4mm; border: 0.3mm solid ${colors.line}; border-radius: 4mm; }
.summary, .note { padding-left: 5mm; }
.summary::before {
  content: '';
  display: inline-block;
  width: 2.8mm;
  height: 2.8mm;
  margin: 0 2.2mm 0 -5mm;
  border-radius: 50%;
  background: var(--cat-color);
}
.details { display: inline-block; color: ${colors.mutedText}; }
.summary b { margin-right: 2mm; }
.note { margin-top: 1mm; white-space: pre-wrap; }
.thumbnail { float: right; max-width: 42mm; max-height: 42mm; margin: 0 -1mm 0 4mm; border-radius: 2.5mm; }
`;
}
