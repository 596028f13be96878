import { compareText, groupBy } from '../collections';
import type { Feed, FestivalEvent, Film, Screening, Venue } from '../feed/schema';
import type { Day, FestivalClock } from '../time/clock';
import { showingKey, type EventShowing, type FilmShowing, type Showing } from './showing';

/** Every list of showings is in time order. */
export interface Timetable {
  showings: Showing[];
  days: Day[];
  showingByKey: Map<string, Showing>;
  showingsByFilm: Map<string, FilmShowing[]>;
  showingsByVenue: Map<string, Showing[]>;
  showingsBySlot: Map<string, FilmShowing[]>;
}

interface Lookups {
  clock: FestivalClock;
  filmById: Map<string, Film>;
  venueById: Map<string, Venue>;
}

/** Resolves the times and references of a checked feed's screenings and events. */
export function timetableOf(feed: Feed, { clock, filmById, venueById }: Lookups): Timetable {
  const resolve = <Kind extends Showing['kind']>(
    kind: Kind,
    item: (Screening | FestivalEvent) & Partial<Screening>,
  ) => {
    const start = clock.instantOf(item.startsAt);
    const end = clock.instantOf(item.endsAt);
    return {
      kind,
      key: showingKey(kind, item.id),
      id: item.id,
      venue: venueById.get(item.venueId) as Venue,
      start,
      end,
      wallStart: clock.wallTimeOf(start),
      wallEnd: clock.wallTimeOf(end),
      day: clock.dayOf(start),
      status: item.status,
      isPress: item.isPress ?? false,
      ticketUrl: item.ticketUrl,
      hall: item.hall,
      slotId: item.slotId,
    };
  };
  const screenings = feed.screenings
    .map((screening): FilmShowing =>
      Object.assign(resolve('screening', screening), {
        screening,
        film: filmById.get(screening.filmId) as Film,
      }),
    )
    .sort(byStart);
  const events = feed.events.map((event): EventShowing =>
    Object.assign(resolve('event', event), { event }),
  );
  const showings = [...screenings, ...events].sort(byStart);

  return {
    showings,
    days: [...new Set(showings.map(showing => showing.day))],
    showingByKey: new Map(showings.map(showing => [showing.key, showing])),
    showingsByFilm: groupBy(screenings, showing => showing.film.id),
    showingsByVenue: groupBy(showings, showing => showing.venue.id),
    showingsBySlot: groupBy(screenings, showing => showing.slotId),
  };
}

/** At one time and place the feed's order stands: it is a shorts programme's running order. */
export function byStart(a: Showing, b: Showing): number {
  return a.start - b.start || compareText(a.venue.name, b.venue.name);
}
