import type { Film } from '../feed/schema';
import { DAY, DAY_TURNS_AT, MINUTE, minuteOfDay, type Day } from '../time/clock';
import type { Showing } from './showing';

/** Detail Search: AND between fields, OR within one. An empty field lets everything through. */
export interface Filters {
  days: Day[];
  /** Bounds of the start time, both included, in minutes after midnight. */
  from?: number;
  to?: number;
  venueIds: string[];
  countries: string[];
  sectionIds: string[];
}

export const NO_FILTERS: Filters = { days: [], venueIds: [], countries: [], sectionIds: [] };

export const LIST_FIELDS = ['days', 'venueIds', 'countries', 'sectionIds'] as const;
export type ListField = (typeof LIST_FIELDS)[number];

const DAY_MINUTES = DAY / MINUTE;
const FIRST_MINUTE = DAY_TURNS_AT / MINUTE;
const STEP_MINUTES = 30;

/** Every half hour in the order of a festival day, from 05:00 to 04:30. */
export const TIME_STEPS = Array.from(
  { length: DAY_MINUTES / STEP_MINUTES },
  (_, step) => (FIRST_MINUTE + step * STEP_MINUTES) % DAY_MINUTES,
);

function hasTimeFilter({ from, to }: Filters): boolean {
  return from !== undefined || to !== undefined;
}

/** Counts fields, not values. */
export function countFilters(filters: Filters): number {
  const lists = LIST_FIELDS.filter(field => filters[field].length > 0);
  return lists.length + Number(hasTimeFilter(filters));
}

/** Whether the filters ask when or where, which only a screening can answer. */
export function asksWhenOrWhere(filters: Filters): boolean {
  return filters.days.length > 0 || filters.venueIds.length > 0 || hasTimeFilter(filters);
}

/** Whether the filters ask for something that only a film has. They then hide every event. */
export function asksAboutFilms({ countries, sectionIds }: Filters): boolean {
  return countries.length > 0 || sectionIds.length > 0;
}

export function toggleValue(filters: Filters, field: ListField, value: string): Filters {
  const others = filters[field].filter(other => other !== value);
  const wasChosen = others.length < filters[field].length;
  return { ...filters, [field]: wasChosen ? others : [...others, value] };
}

export function filmPasses(film: Film, { countries, sectionIds }: Filters): boolean {
  return (
    (sectionIds.length === 0 || sectionIds.includes(film.sectionId ?? '')) &&
    (countries.length === 0 || film.countries.some(country => countries.includes(country)))
  );
}

export function showingPasses(showing: Showing, filters: Filters): boolean {
  const { days, venueIds } = filters;
  return (
    (days.length === 0 || days.includes(showing.day)) &&
    (venueIds.length === 0 || venueIds.includes(showing.venue.id)) &&
    (!hasTimeFilter(filters) || startsInTime(showing, filters)) &&
    (showing.kind === 'screening' ? filmPasses(showing.film, filters) : !asksAboutFilms(filters))
  );
}

const minutesFrom = (from: number, to: number): number => (to - from + DAY_MINUTES) % DAY_MINUTES;

/** An open end reaches to the edge of the festival day, so "from 22:00" includes 00:30. */
function startsInTime(
  { wallStart }: Showing,
  { from = FIRST_MINUTE, to = FIRST_MINUTE - 1 }: Filters,
): boolean {
  return minutesFrom(from, minuteOfDay(wallStart)) <= minutesFrom(from, to);
}
