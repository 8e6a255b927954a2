const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** "1,250" */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 session", "2 sessions". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "175 min" */
export function formatMinutes(minutes: number): string {
  return `${formatNumber(minutes)} min`;
}

/** "Miso", "Miso and Otto", "Miso, Otto and Fig" */
export function formatList(items: readonly string[]): string {
  return items.length <= 1
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Replaces each run of spaces and line breaks with one space, and trims both ends. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
