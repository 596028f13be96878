import { cachedFor, groupBy } from '@foyer/core/collections';
import { DAY, HOUR, MINUTE, type FestivalClock } from '@foyer/core/time/clock';
import { feedTime, type Moment } from '../../tables/moments';
import type { Table, TableRow } from '../../tables/table';
import type { SHEETS, TIMES } from './columns';

type Timed = typeof TIMES;
type ScreeningRow = TableRow<typeof SHEETS.screenings.columns>;
type FilmRow = TableRow<typeof SHEETS.films.columns>;

/** Minutes; undefined when not known, and NaN when the reason has been reported elsewhere. */
type Runtime = number | undefined;

// An earlier end is on the next day only up to this length; beyond it, it is a typing error.
const LONGEST_NIGHT = 12 * HOUR;

/** The films of one slot that start together are one showing, which lasts as long as all of them. */
export function runtimesOf(screenings: ScreeningRow[], films: FilmRow[]): Runtime[] {
  const runtimes = new Map(
    films.map(({ values, flawed }) => [
      values.id,
      flawed.has('runtimeMin') ? NaN : values.runtimeMin,
    ]),
  );
  const slotOf = ({ values: { slotId, date, startsAt } }: ScreeningRow) =>
    slotId && JSON.stringify([slotId, date?.day, startsAt?.day, startsAt?.time]);
  const slots = groupBy(screenings, slotOf);
  const runtimeOf = cachedFor((slot: ScreeningRow[]): Runtime => {
    const parts = slot.map(({ values: { filmId } }) =>
      runtimes.has(filmId) ? runtimes.get(filmId) : NaN,
    );
    if (parts.some(part => part === undefined || part === 0)) return undefined;
    return parts.reduce((sum = 0, part = 0) => sum + part, 0);
  });
  return screenings.map(row => runtimeOf(slots.get(slotOf(row) ?? '') ?? [row]));
}

/** Each row's start and end as feed times. What is missing for them is added to the problems. */
export function timesOf(table: Table<Timed>, clock: FestivalClock, runtimes?: Runtime[]) {
  const dated = table.allRows.filter(row => row.values.startsAt?.mayLackTime);
  const hasOnlyDates = dated.length > 1 && dated.length === table.allRows.length;

  return table.allRows.map(({ number, values: { date, startsAt, endsAt }, flawed }, index) => {
    const report = (column: keyof Timed, cause: string): void => {
      table.problems.push(`${table.locate(number, column)}: ${cause}`);
    };
    const without = (...columns: (keyof Timed)[]): undefined => {
      columns.forEach(column => flawed.add(column));
    };
    if (!startsAt || flawed.has('date') || flawed.has('startsAt')) {
      return { startsAt: without('startsAt', 'endsAt') };
    }

    const day = startsAt.day ?? date?.day;
    const time = hasOnlyDates ? undefined : startsAt.time;
    if (!day || time === undefined || (date?.day && date.day !== day)) {
      const lack = !day
        ? 'has no date'
        : time === undefined
          ? 'has no time'
          : 'contradicts the date column';
      report('startsAt', `${lack}; write it like 12.02.2027 19:30`);
      return { startsAt: without('startsAt', 'endsAt') };
    }
    if (startsAt.mayLackTime) {
      table.notes.push(
        `${table.locate(number, 'startsAt')}: starts at 00:00; is the time missing?`,
      );
    }

    const start = feedTime(day, time, startsAt.offset);
    const runtime = runtimes?.[index];
    if (endsAt?.time !== undefined) {
      return { startsAt: start, endsAt: endOf({ ...endsAt, time: endsAt.time }, day, time) };
    }
    if (endsAt) report('endsAt', 'has no time; write it like 21:10 or 12.02.2027 21:10');
    else if (runtime) {
      const end = clock.instantOf(start) + runtime * MINUTE;
      if (Number.isFinite(new Date(end).getTime()))
        return { startsAt: start, endsAt: clock.feedTimeOf(end) };
      report('endsAt', 'cannot be worked out from the start and the runtime; check both');
    } else if (runtime === undefined && !flawed.has('endsAt')) {
      report(
        'endsAt',
        runtimes ? 'is empty, and a runtime is missing; fill in either' : 'is empty; fill it in',
      );
    }
    return { startsAt: start, endsAt: without('endsAt') };
  });
}

function endOf(
  { day, time, offset }: Moment & { time: number },
  startDay: string,
  startTime: number,
) {
  const isNextDay = !day && time < startTime && time + DAY - startTime <= LONGEST_NIGHT;
  return feedTime(day ?? startDay, isNextDay ? time + DAY : time, offset);
}
