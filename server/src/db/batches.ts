import { chunksOf } from '@foyer/core/collections';

/** Both databases limit the number of values in one statement. */
export function inBatches<Item>(items: Item[], size = 500): Item[][] {
  return chunksOf(items, size);
}
