import { cachedFor, indexById, once } from '../collections';
import type { Feed, Film, InfoPage, ProgrammeMeta, Section, Venue } from '../feed/schema';
import { createClock, type FestivalClock } from '../time/clock';
import type { Showing } from './showing';
import { timetableOf, type Timetable } from './timetable';

/** A checked feed, indexed once per version. */
export interface Programme extends Readonly<Timetable> {
  meta: ProgrammeMeta;
  clock: FestivalClock;
  films: Film[];
  sections: Section[];
  venues: Venue[];
  infoPages: InfoPage[];
  filmById: Map<string, Film>;
  sectionById: Map<string, Section>;
  venueById: Map<string, Venue>;
}

const byOrder = (a: { order: number }, b: { order: number }): number => a.order - b.order;

/** The feed must have passed `checkFeed`. Its timetable, which A to Z does without, is made on first use. */
export const indexFeed = cachedFor((feed: Feed): Programme => {
  const known = {
    clock: createClock(feed.meta.timeZone),
    filmById: indexById(feed.films),
    venueById: indexById(feed.venues),
  };
  const timetable = once(() => timetableOf(feed, known));
  return {
    ...known,
    meta: feed.meta,
    films: feed.films,
    sections: [...feed.sections].sort(byOrder),
    venues: feed.venues,
    infoPages: [...feed.infoPages].sort(byOrder),
    sectionById: indexById(feed.sections),
    get showings() {
      return timetable().showings;
    },
    get days() {
      return timetable().days;
    },
    get showingByKey() {
      return timetable().showingByKey;
    },
    get showingsByFilm() {
      return timetable().showingsByFilm;
    },
    get showingsByVenue() {
      return timetable().showingsByVenue;
    },
    get showingsBySlot() {
      return timetable().showingsBySlot;
    },
  };
});

/** Everything that screens together with this showing, itself included. */
export function slotOf(programme: Programme, showing: Showing): Showing[] {
  return (showing.slotId && programme.showingsBySlot.get(showing.slotId)) || [showing];
}

export function sectionOf(programme: Programme, film: Film): Section | undefined {
  return film.sectionId ? programme.sectionById.get(film.sectionId) : undefined;
}
