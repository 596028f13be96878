import { once } from '../collections';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A show before this time is listed with the evening before. */
export const DAY_TURNS_AT = 5 * HOUR;

/** A calendar date as `YYYY-MM-DD`. */
export type Day = string;

/** What the festival's clocks show, as the milliseconds at which a UTC clock shows the same. */
export type WallTime = number;

export interface FestivalClock {
  timeZone: string;
  /** Reads a feed time; one without an offset is festival time. NaN when it is no valid time. */
  instantOf(text: string): number;
  wallTimeOf(instant: number): WallTime;
  /** The festival day that an instant belongs to. */
  dayOf(instant: number): Day;
  /** Festival time, with an offset only where it would otherwise mean another instant. */
  feedTimeOf(instant: number): string;
}

const FEED_TIME =
  /^(\d{4}-\d\d-(\d\d))[T ](\d\d:\d\d)(:\d\d)?(?:\.\d+)?(?:(Z)|([+-]\d\d)(?::?(\d\d))?)?$/;

export function dateOf(wall: WallTime): Day {
  return new Date(wall).toISOString().slice(0, 10);
}

export function midnightOf(day: Day): WallTime {
  return Date.parse(`${day}T00:00:00Z`);
}

export function minuteOfDay(wall: WallTime): number {
  return Math.floor((((wall % DAY) + DAY) % DAY) / MINUTE);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name }).format(0);
    return true;
  } catch {
    return false;
  }
}

export function createClock(timeZone: string): FestivalClock {
  const offsetAt = zoneOffsets(timeZone);
  const dateOfDayNumber = remembering(dayNumber => dateOf(dayNumber * DAY));
  const wallTimeOf = (instant: number): WallTime => instant + offsetAt(instant);

  // Trying the earlier offset first gives the first pass of a repeated hour.
  const instantOfWall = (wall: WallTime): number => {
    const early = wall - offsetAt(wall - DAY);
    if (wallTimeOf(early) === wall) return early;
    const late = wall - offsetAt(wall + DAY);
    return wallTimeOf(late) === wall ? late : early;
  };

  return {
    timeZone,
    wallTimeOf,
    instantOf(text) {
      const match = FEED_TIME.exec(text);
      if (!match) return NaN;
      const [, date, dayOfMonth, time, seconds = ':00', utc, hours, minutes = '00'] = match;
      // Date.parse would roll 30 February over into March.
      if (new Date(`${date}T00:00:00Z`).getUTCDate() !== Number(dayOfMonth)) return NaN;
      const parsed = Date.parse(`${date}T${time}${seconds}${hours ? `${hours}:${minutes}` : 'Z'}`);
      return utc || hours || Number.isNaN(parsed) ? parsed : instantOfWall(parsed);
    },
    dayOf: instant => dateOfDayNumber(Math.floor((wallTimeOf(instant) - DAY_TURNS_AT) / DAY)),
    feedTimeOf(instant) {
      const wall = wallTimeOf(instant);
      const local = new Date(wall).toISOString().slice(0, 19);
      if (instantOfWall(wall) === instant) return local;
      const offset = new Date(Math.abs(wall - instant)).toISOString().slice(11, 16);
      return `${local}${wall < instant ? '-' : '+'}${offset}`;
    },
  };
}

/** Intl is slow, so it is asked once per day, and per instant only on days when clocks change. */
function zoneOffsets(timeZone: string): (instant: number) => number {
  const format = once(
    () =>
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      }),
  );
  const exactOffset = (instant: number): number => {
    const parts = format().formatToParts(instant);
    const part = (type: Intl.DateTimeFormatPartTypes): number =>
      Number(parts.find(candidate => candidate.type === type)?.value);
    // Some engines call midnight hour 24.
    const wall = Date.UTC(
      part('year'),
      part('month') - 1,
      part('day'),
      part('hour') % 24,
      part('minute'),
    );
    return wall - Math.floor(instant / MINUTE) * MINUTE;
  };
  const offsetOnDay = remembering(dayNumber => exactOffset(dayNumber * DAY));
  return instant => {
    const dayNumber = Math.floor(instant / DAY);
    const offset = offsetOnDay(dayNumber);
    return offset === offsetOnDay(dayNumber + 1) ? offset : exactOffset(instant);
  };
}

function remembering<Value>(compute: (key: number) => Value): (key: number) => Value {
  const known = new Map<number, Value>();
  return key => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}
