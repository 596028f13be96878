import type { Programme } from '../programme/programme';
import { phaseOf, type Showing } from '../programme/showing';
import { MINUTE } from '../time/clock';
import { clashesWith, isSameShowing } from './clashes';
import { travelMinutes } from './travel';

/** Leaving one hall and finding a seat in the next. */
const MINUTES_AT_THE_DOORS = 5;

export type Conflict =
  | { kind: 'overlap'; other: Showing }
  | {
      kind: 'tightAfter' | 'tightBefore';
      other: Showing;
      gapMinutes: number;
      travelMinutes: number;
    };

/** How a showing sits in a plan: its overlaps, then its tight changes. A shorts programme counts once. */
export function conflictsOf(showing: Showing, plan: readonly Showing[]): Conflict[] {
  if (showing.status === 'cancelled') return [];
  const conflicts: Conflict[] = [
    ...clashesWith(showing, plan).map(other => ({ kind: 'overlap' as const, other })),
    ...plan.flatMap(other => tightChange(showing, other) ?? []),
  ];
  return conflicts.filter(
    ({ other }, index) => conflicts.findIndex(first => isSameShowing(first.other, other)) === index,
  );
}

function tightChange(showing: Showing, other: Showing): Conflict | undefined {
  if (other.status === 'cancelled' || other.venue === showing.venue) return undefined;
  const isAfter = other.end <= showing.start;
  const gapMinutes = Math.round(
    (isAfter ? showing.start - other.end : other.start - showing.end) / MINUTE,
  );
  const travel = gapMinutes >= 0 && travelMinutes(other.venue, showing.venue);
  return travel && gapMinutes < travel + MINUTES_AT_THE_DOORS
    ? { kind: isAfter ? 'tightAfter' : 'tightBefore', other, gapMinutes, travelMinutes: travel }
    : undefined;
}

/** For a starred screening that overlaps or is cancelled: a free, public one of the same film. */
export function alternativeTo(
  showing: Showing,
  programme: Programme,
  plan: readonly Showing[],
  now: number,
): Showing | undefined {
  if (showing.kind !== 'screening' || !plan.includes(showing)) return undefined;
  const isBlocked =
    showing.status === 'cancelled' ||
    (phaseOf(showing, now) !== 'over' && clashesWith(showing, plan).length > 0);
  if (!isBlocked) return undefined;

  const rest = plan.filter(other => other !== showing);
  const free = (programme.showingsByFilm.get(showing.film.id) ?? []).filter(
    other =>
      other !== showing &&
      other.status === 'scheduled' &&
      !other.isPress &&
      phaseOf(other, now) === 'upcoming' &&
      clashesWith(other, rest).length === 0,
  );
  // The visitor has a screening of this film that works already.
  if (free.some(other => rest.includes(other))) return undefined;
  return free.find(other => conflictsOf(other, rest).length === 0) ?? free[0];
}
