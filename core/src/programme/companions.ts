import { groupBy } from '../collections';
import type { Film } from '../feed/schema';
import type { Programme } from './programme';
import type { FilmShowing } from './showing';

export interface Companions {
  films: Film[];
  /** The screenings at which exactly these films are shown as well. */
  showings: FilmShowing[];
}

/** The films that a film screens with, once for each different line-up. */
export function companionsOf(programme: Programme, film: Film): Companions[] {
  const othersAt = ({ slotId }: FilmShowing): Film[] =>
    (slotId ? (programme.showingsBySlot.get(slotId) ?? []) : [])
      .map(other => other.film)
      .filter(other => other !== film);
  const lineUps = groupBy(
    programme.showingsByFilm.get(film.id) ?? [],
    showing =>
      othersAt(showing)
        .map(other => other.id)
        .sort()
        .join('\n') || undefined,
  );
  return [...lineUps.values()].map(showings => ({
    showings,
    films: [...new Set(showings.flatMap(othersAt))],
  }));
}
