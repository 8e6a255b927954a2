/**
 * Returns the first index in [0, length) for which `isBefore` is false, or `length` if there is
 * none. `isBefore` must be true for a prefix of the indexes and false for the rest.
 */
export function findPartitionIndex(length: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
