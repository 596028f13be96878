import { compareText, groupBy } from '../collections';
import type { Programme } from '../programme/programme';
import type { Showing } from '../programme/showing';
import type { Day } from '../time/clock';
import { favouriteKey, showingOf, type Favourite } from './favourites';

export interface PlanItem {
  /** The favourite's `planKey`. */
  key: string;
  favourite: Favourite;
  /** Undefined when it is no longer in the programme. */
  showing: Showing | undefined;
}

export interface PlanDay {
  day: Day;
  items: PlanItem[];
}

const timeOf = ({ showing, favourite }: PlanItem): { start: number; day: Day } =>
  showing ?? favourite.lastSeen;

/** The Planner: favourites by festival day in time order, a vanished one where it was last seen. */
export function planDays(programme: Programme, favourites: readonly Favourite[]): PlanDay[] {
  const items = favourites
    .map(favourite => ({
      key: favouriteKey(favourite),
      favourite,
      showing: showingOf(programme, favourite),
    }))
    .sort((a, b) => timeOf(a).start - timeOf(b).start || compareText(a.key, b.key));
  return [...groupBy(items, item => timeOf(item).day)].map(([day, ofDay]) => ({
    day,
    items: ofDay,
  }));
}
