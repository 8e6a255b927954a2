import { useState } from 'react';
import type { Cat } from '../types/cat';

/** Holds the id of one of `cats`, or null for all. Falls back to null when that cat is removed. */
export function useCatFilter(cats: readonly Cat[]) {
  const [catId, setCatId] = useState<string | null>(null);
  return [cats.some(cat => cat.id === catId) ? catId : null, setCatId] as const;
}
