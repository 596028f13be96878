import { cachedFor, groupBy } from '../collections';
import type { Section, Venue } from '../feed/schema';
import type { Language } from '../language';
import type { Day } from '../time/clock';
import { filmsAToZ, type FiledFilm } from './alphabet';
import { asksWhenOrWhere, countFilters, filmPasses, showingPasses, type Filters } from './filters';
import { venuesByName } from './nameOrder';
import type { Programme } from './programme';
import { filmMatches, showingMatches } from './search';
import type { FilmShowing, Showing } from './showing';

export const VIEWS = ['az', 'section', 'date', 'cinema', 'press', 'events'] as const;
export type ProgrammeView = (typeof VIEWS)[number];
export type ShowingView = Exclude<ProgrammeView, 'az'>;

/** What narrows every view. `term` comes from `searchTerm`. */
export interface Criteria {
  term: string;
  filters: Filters;
}

/** What a group's showings have in common. Films without a section form a group too. */
export type GroupTopic =
  | { by: 'day'; day: Day }
  | { by: 'venue'; venue: Venue }
  | { by: 'section'; section: Section | undefined };

export interface ShowingGroup {
  topic: GroupTopic;
  /** In time order. */
  showings: Showing[];
}

export function isNarrowed({ term, filters }: Criteria): boolean {
  return term !== '' || countFilters(filters) > 0;
}

/** A to Z. One screening of a film must meet all of date, time and cinema. */
export function listFilms(
  programme: Programme,
  language: Language,
  { term, filters }: Criteria,
): FiledFilm[] {
  const needsScreening = asksWhenOrWhere(filters);
  return filmsAToZ(programme, language).filter(
    ({ film }) =>
      filmMatches(film, term) &&
      (needsScreening
        ? programme.showingsByFilm.get(film.id)?.some(showing => showingPasses(showing, filters))
        : filmPasses(film, filters)),
  );
}

/** The groups of one of the other views. None of them is empty. */
export function listShowings(
  programme: Programme,
  view: ShowingView,
  criteria: Criteria,
): ShowingGroup[] {
  const groups = GROUPS[view](programme);
  if (!isNarrowed(criteria)) return groups;
  const { term, filters } = criteria;
  return withoutEmpty(
    groups.map(({ topic, showings }) => ({
      topic,
      showings: showings.filter(
        showing => showingMatches(showing, term) && showingPasses(showing, filters),
      ),
    })),
  );
}

/**
 * Someone in A to Z who asks for a date, a time or a cinema wants to see screenings, and film
 * cards show none of these. Whoever returns to A to Z stays there until they ask anew.
 */
export function viewAfterApplying(
  view: ProgrammeView,
  before: Filters,
  after: Filters,
): ProgrammeView {
  const whenAndWhere = ({ days, venueIds, from, to }: Filters): string =>
    JSON.stringify([days, venueIds, from, to]);
  const asksAnew = asksWhenOrWhere(after) && whenAndWhere(after) !== whenAndWhere(before);
  return view === 'az' && asksAnew ? 'date' : view;
}

const screeningsOf = cachedFor(({ showings }: Programme) =>
  showings.filter((showing): showing is FilmShowing => showing.kind === 'screening'),
);

const GROUPS: Record<ShowingView, (programme: Programme) => ShowingGroup[]> = {
  section: cachedFor(bySection),
  date: cachedFor(programme => byDay(screeningsOf(programme))),
  cinema: cachedFor(byVenue),
  press: cachedFor(programme => byDay(screeningsOf(programme).filter(({ isPress }) => isPress))),
  events: cachedFor(({ showings }) => byDay(showings.filter(({ kind }) => kind === 'event'))),
};

function byDay(showings: Showing[]): ShowingGroup[] {
  return [...groupBy(showings, showing => showing.day)].map(([day, ofDay]) => ({
    topic: { by: 'day', day },
    showings: ofDay,
  }));
}

function byVenue(programme: Programme): ShowingGroup[] {
  const atVenue = groupBy(screeningsOf(programme), showing => showing.venue);
  return withoutEmpty(
    venuesByName(programme).map(venue => ({
      topic: { by: 'venue', venue },
      showings: atVenue.get(venue) ?? [],
    })),
  );
}

function bySection(programme: Programme): ShowingGroup[] {
  const inSection = groupBy(screeningsOf(programme), ({ film }) => film.sectionId ?? '');
  return withoutEmpty(
    [...programme.sections, undefined].map(section => ({
      topic: { by: 'section', section },
      showings: inSection.get(section?.id ?? '') ?? [],
    })),
  );
}

function withoutEmpty(groups: ShowingGroup[]): ShowingGroup[] {
  return groups.filter(({ showings }) => showings.length > 0);
}
