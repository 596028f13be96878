import { cachedFor } from '../collections';
import type { FestivalEvent, Film } from '../feed/schema';
import { fold } from '../text/fold';
import type { Showing } from './showing';

const SEARCH_MIN_LENGTH = 2;
export const SEARCH_DEBOUNCE_MS = 250;

// A folded query has no line break, so it cannot match across two fields.
const searchable = (fields: (string | undefined)[]): string =>
  fields.map(field => (field ? fold(field) : '')).join('\n');

const filmText = cachedFor((film: Film) =>
  searchable([film.titleOriginal, film.titleDe, film.titleEn, ...film.directors]),
);
const eventText = cachedFor((event: FestivalEvent) => searchable([event.titleDe, event.titleEn]));

/** What to look for; empty, which matches everything, while the query is too short. */
export function searchTerm(query: string): string {
  return [...query.normalize('NFC').trim()].length < SEARCH_MIN_LENGTH ? '' : fold(query);
}

export function filmMatches(film: Film, term: string): boolean {
  return !term || filmText(film).includes(term);
}

export function showingMatches(showing: Showing, term: string): boolean {
  if (showing.kind === 'screening') return filmMatches(showing.film, term);
  return !term || eventText(showing.event).includes(term);
}
