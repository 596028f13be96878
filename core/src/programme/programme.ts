import { cachedFor, compareText, groupBy, indexById } from '../collections';
import type {
  Feed,
  FestivalEvent,
  Film,
  InfoPage,
  ProgrammeMeta,
  Screening,
  Section,
  Venue,
} from '../feed/schema';
import { createClock, type Day, type FestivalClock } from '../time/clock';
import { showingKey, type EventShowing, type FilmShowing, type Showing } from './showing';

/** A checked feed, indexed once per version. Every list of showings is in time order. */
export interface Programme {
  meta: ProgrammeMeta;
  clock: FestivalClock;
  films: Film[];
  sections: Section[];
  venues: Venue[];
  infoPages: InfoPage[];
  showings: Showing[];
  days: Day[];
  filmById: Map<string, Film>;
  sectionById: Map<string, Section>;
  venueById: Map<string, Venue>;
  showingByKey: Map<string, Showing>;
  showingsByFilm: Map<string, FilmShowing[]>;
  showingsByVenue: Map<string, Showing[]>;
  showingsBySlot: Map<string, FilmShowing[]>;
}

const byOrder = (a: { order: number }, b: { order: number }): number => a.order - b.order;

/** The feed must have passed `checkFeed`. */
export const indexFeed = cachedFor((feed: Feed): Programme => {
  const clock = createClock(feed.meta.timeZone);
  const filmById = indexById(feed.films);
  const venueById = indexById(feed.venues);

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
    meta: feed.meta,
    clock,
    films: feed.films,
    sections: [...feed.sections].sort(byOrder),
    venues: feed.venues,
    infoPages: [...feed.infoPages].sort(byOrder),
    showings,
    days: [...new Set(showings.map(showing => showing.day))],
    filmById,
    sectionById: indexById(feed.sections),
    venueById,
    showingByKey: new Map(showings.map(showing => [showing.key, showing])),
    showingsByFilm: groupBy(screenings, showing => showing.film.id),
    showingsByVenue: groupBy(showings, showing => showing.venue.id),
    showingsBySlot: groupBy(screenings, showing => showing.slotId),
  };
});

/** At one time and place the feed's order stands: it is a shorts programme's running order. */
export function byStart(a: Showing, b: Showing): number {
  return a.start - b.start || compareText(a.venue.name, b.venue.name);
}

/** Everything that screens together with this showing, itself included. */
export function slotOf(programme: Programme, showing: Showing): Showing[] {
  return (showing.slotId && programme.showingsBySlot.get(showing.slotId)) || [showing];
}

export function sectionOf(programme: Programme, film: Film): Section | undefined {
  return film.sectionId ? programme.sectionById.get(film.sectionId) : undefined;
}
