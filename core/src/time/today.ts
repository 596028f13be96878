import type { Day } from './clock';

/** Where a list of days opens: today, else the next day to come, else the first. */
export function dayToOpen(days: readonly Day[], today: Day): Day | undefined {
  return days.find(day => day >= today) ?? days[0];
}
