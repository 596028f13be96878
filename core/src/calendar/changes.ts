import type { Language } from '../language';
import { showingPlace, type Showing } from '../programme/showing';
import { dateOf, type WallTime } from '../time/clock';
import { formatDateTime, formatTime } from '../time/format';

/** When and where the user last knew a showing to be. */
export interface Whereabouts {
  wallStart: WallTime;
  place: string;
}

export function whereaboutsOf(showing: Showing): Whereabouts {
  return { wallStart: showing.wallStart, place: showingPlace(showing) };
}

export function hasMoved(was: Whereabouts, showing: Showing): boolean {
  return was.wallStart !== showing.wallStart || was.place !== showingPlace(showing);
}

/** Only what differs now: `19:30`, `Fri 12 Feb, 19:30` or `19:30, Kino am Hafen`. */
export function describeFormer(was: Whereabouts, showing: Showing, language: Language): string {
  const time =
    dateOf(was.wallStart) === dateOf(showing.wallStart)
      ? formatTime(was.wallStart)
      : formatDateTime(was.wallStart, language);
  return [
    was.wallStart !== showing.wallStart && time,
    was.place !== showingPlace(showing) && was.place,
  ]
    .filter(Boolean)
    .join(', ');
}
