import type { Language } from '../language';
import type { Programme } from '../programme/programme';
import {
  showingKey,
  showingPlace,
  showingTitle,
  type Showing,
  type ShowingKind,
} from '../programme/showing';
import { byStart } from '../programme/timetable';
import type { Day, WallTime } from '../time/clock';

/** Enough to name a showing after it has left the programme. */
export interface LastSeen {
  title: Record<Language, string>;
  place: string;
  start: number;
  wallStart: WallTime;
  wallEnd: WallTime;
  day: Day;
}

export interface Favourite {
  edition: number;
  itemType: ShowingKind;
  itemId: string;
  addedAt: string;
  lastSeen: LastSeen;
}

/** With the edition, because a later one may reuse an id for another film. */
export function planKey(edition: number, key: string): string {
  return `${edition}/${key}`;
}

export function favouriteKey({ edition, itemType, itemId }: Favourite): string {
  return planKey(edition, showingKey(itemType, itemId));
}

export function lastSeenOf(showing: Showing): LastSeen {
  const { start, wallStart, wallEnd, day } = showing;
  const title = { de: showingTitle(showing, 'de'), en: showingTitle(showing, 'en') };
  return { title, place: showingPlace(showing), start, wallStart, wallEnd, day };
}

export function newFavourite(edition: number, showing: Showing, now: number): Favourite {
  return {
    edition,
    itemType: showing.kind,
    itemId: showing.id,
    addedAt: new Date(now).toISOString(),
    lastSeen: lastSeenOf(showing),
  };
}

/** Undefined when it is no longer in the programme. */
export function showingOf(programme: Programme, favourite: Favourite): Showing | undefined {
  return favourite.edition === programme.meta.edition
    ? programme.showingByKey.get(showingKey(favourite.itemType, favourite.itemId))
    : undefined;
}

/** The starred showings that are in the programme, in time order. */
export function planOf(programme: Programme, favourites: readonly Favourite[]): Showing[] {
  return favourites.flatMap(favourite => showingOf(programme, favourite) ?? []).sort(byStart);
}
