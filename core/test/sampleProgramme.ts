import { checkFeed, describeProblem } from '../src/feed/check';
import { indexFeed } from '../src/programme/programme';

const VENUES = [
  { id: 'here', name: 'Here', lat: 52.52, lng: 13.405 },
  { id: 'nextDoor', name: 'Next Door', lat: 52.521, lng: 13.405 },
  { id: 'far', name: 'Far', lat: 52.505, lng: 13.33 },
  { id: 'nowhere', name: 'Nowhere', lat: 0, lng: 0 },
];

export function programmeOf(parts: object) {
  const checked = checkFeed({ meta: { edition: 2027 }, films: [], venues: VENUES, ...parts });
  if (!checked.ok) throw new Error(checked.problems.map(describeProblem).join('\n'));
  return indexFeed(checked.feed);
}

export const filmOf = (fields: object) =>
  programmeOf({ films: [{ id: 'f', titleOriginal: 'Untitled', ...fields }] }).films[0];

/** Screenings on 12 February from `{id: ['10:00', '12:00', more]}`, each of its own film unless `more` says otherwise. */
export function dayOf(times: Record<string, [string, string, object?]>) {
  const screenings = Object.entries(times).map(([id, [start, end, more]]) => ({
    id,
    filmId: id,
    venueId: 'here',
    startsAt: `2027-02-12T${start}`,
    endsAt: `2027-02-12T${end}`,
    ...more,
  }));
  const films = [...new Set(screenings.map(({ filmId }) => filmId))].map(id => ({
    id,
    titleOriginal: id,
  }));
  const programme = programmeOf({ films, screenings });
  return { programme, get: (id: string) => programme.showingByKey.get(`screening:${id}`)! };
}
