import type { Showing } from '../programme/showing';
import { byStart } from '../programme/timetable';

/** Two films of one shorts programme are one showing. */
export function isSameShowing(a: Showing, b: Showing): boolean {
  return a.key === b.key || (a.slotId !== undefined && a.slotId === b.slotId);
}

export function clash(a: Showing, b: Showing): boolean {
  return (
    a.start < b.end &&
    b.start < a.end &&
    a.status !== 'cancelled' &&
    b.status !== 'cancelled' &&
    !isSameShowing(a, b)
  );
}

/** What in the plan overlaps this showing, in time order. */
export function clashesWith(showing: Showing, plan: readonly Showing[]): Showing[] {
  return plan.filter(other => clash(showing, other)).sort(byStart);
}
