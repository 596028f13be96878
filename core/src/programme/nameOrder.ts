import { cachedFor, compareText } from '../collections';
import type { Venue } from '../feed/schema';
import { fold } from '../text/fold';
import type { Programme } from './programme';

const NUMBER_WIDTH = 6;

/** Alphabetical, with "Cinema 2" before "Cinema 10". */
export function sortByName<Item>(items: readonly Item[], nameOf: (item: Item) => string): Item[] {
  return items
    .map(item => ({
      item,
      key: fold(nameOf(item)).replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0')),
    }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ item }) => item);
}

export const venuesByName = cachedFor(({ venues }: Programme): Venue[] =>
  sortByName(venues, venue => venue.name),
);
