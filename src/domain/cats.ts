import type { Cat } from '../types/cat';
import { formatList } from '../utils/textFormats';

export function listActiveCats(cats: readonly Cat[]): Cat[] {
  return cats.filter(cat => !cat.archived);
}

/** Keeps the order of `cats`. */
export function filterCatsById(cats: readonly Cat[], catIds: readonly string[]): Cat[] {
  return cats.filter(cat => catIds.includes(cat.id));
}

export function formatCatNames(cats: readonly Cat[]): string {
  return formatList(cats.map(cat => cat.name));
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
