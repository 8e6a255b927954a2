import { COAT_LABELS } from '../constants/labels';
import type { Cat } from '../types/cat';
import { formatList } from '../utils/textFormats';

export function listActiveCats(cats: readonly Cat[]): Cat[] {
  return cats.filter(cat => !cat.archived);
}

/** Keeps the order of `cats`. */
export function filterCatsById(cats: readonly Cat[], catIds: readonly string[]): Cat[] {
  return cats.filter(cat => catIds.includes(cat.id));
}

/** A null `catId` selects every cat. */
export function listSelectedCats(cats: readonly Cat[], catId: string | null): Cat[] {
  return cats.filter(cat => catId === null || cat.id === catId);
}

export function formatCatNames(cats: readonly Cat[]): string {
  return formatList(cats.map(cat => cat.name));
}

/** Names up to three cats, and counts the rest: "Miso and 4 others". */
export function summarizeCatNames(cats: readonly Cat[]): string {
  return cats.length <= 3 ? formatCatNames(cats) : `${cats[0]?.name} and ${cats.length - 1} others`;
}

/** "Tortie · Chaos" */
export function formatCatTraits({ coat, energy }: Cat): string {
  return `${COAT_LABELS[coat]} · ${energy}`;
}

/** Returns the lowest `colorIndex` that none of `cats` has. */
export function findUnusedColorIndex(cats: readonly Cat[]): number {
  const usedIndexes = new Set(cats.map(cat => cat.colorIndex));
  let colorIndex = 0;
  while (usedIndexes.has(colorIndex)) {
    colorIndex += 1;
  }
  return colorIndex;
}

export function omitCatRecords<Item extends { catId: string }>(
  records: readonly Item[],
  catId: string,
): Item[] {
  return records.filter(record => record.catId !== catId);
}
