import { dateOf, DAY, HOUR, midnightOf, MINUTE, type Day } from '@foyer/core/time/clock';
import { CellProblem, keyOf, type CellReader } from './cells';

/** A date, a time of day, or both, as a cell has them. */
export interface Moment {
  day?: Day;
  /** Milliseconds after midnight; "24:00" is a whole day. */
  time?: number;
  /** `Z` or `+01:00`, where one was written. */
  offset?: string;
  /** A workbook's date cell at 00:00, which may be a date that was typed without a time. */
  mayLackTime?: boolean;
}

const SECOND = 1_000;
const EXAMPLE = '2027-02-12 19:30 or 12.02.2027 19:30';

const TIME =
  /(?:^|T|,?\s+(?:um\s+|at\s+)?)(\d\d?)(?:[:.](\d\d)(?::(\d\d)(?:\.\d+)?)?|(?=\s*(?:uhr|[ap]\.?m)))\s*(?:uhr|h|([ap])\.?m\.?)?\s*(Z|[+-]\d\d(?::?\d\d)?)?$/i;
const WEEKDAY = /^(?:mo|di|mi|do|fr|sa|so|tu|we|th|su)[a-z]*\.?,?\s+/i;
const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])\s?(\d\d?)\2\s?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(?<day>\d\d?)\.?[ -]?(?<name>\p{L}{3,})\.?[ -](?<year>\d{4}|\d\d)$/u;
const NAME_THEN_DAY = /^(?<name>\p{L}{3,})\.? (?<day>\d\d?),? (?<year>\d{4})$/u;
const MONTHS = 'jan feb mar|mrz apr may|mai jun jul aug sep oct|okt nov dec|dez'
  .split(' ')
  .map(start => new RegExp(`^(?:${start})`));

export const moment: CellReader<Moment> = cell => {
  if (cell instanceof Date) return momentOfDateCell(cell);
  const written = String(cell).normalize('NFKC').replace(WEEKDAY, '');
  const clock = TIME.exec(written);
  const date = written.slice(0, clock?.index).trim();
  return { day: date ? dayOf(date, String(cell)) : undefined, ...(clock && timeOf(clock)) };
};

function momentOfDateCell(cell: Date): Moment {
  // A workbook stores days as fractions, so 18:30 may arrive as 18:29:59.999.
  const wall = Math.round(cell.getTime() / SECOND) * SECOND;
  const time = ((wall % DAY) + DAY) % DAY;
  // A time alone lies on day zero of the workbook's calendar, in 1899 or 1904.
  if (cell.getUTCFullYear() > 1904) return { day: dateOf(wall), time, mayLackTime: time === 0 };
  return { time: dateOf(wall) === '1899-12-31' ? DAY + time : time };
}

function timeOf([written, hours, minutes = '0', seconds = '0', half, offset]: RegExpExecArray) {
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const time = hour * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND;
  if (time > DAY || +minutes > 59 || +seconds > 59 || (half && Number(hours) > 12)) {
    throw new CellProblem(`"${written.replace(/^[T,\s]+/, '')}" is no time of day; correct it`);
  }
  return { time, offset: offset?.toUpperCase() };
}

function dayOf(date: string, cell: string): Day {
  const [year = 0, month = 0, day = 0] = partsOf(date, cell);
  const midnight = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  if (midnight.getUTCMonth() !== month - 1 || midnight.getUTCDate() !== day) {
    throw new CellProblem(`"${date}" is no day of the calendar; write it like ${EXAMPLE}`);
  }
  return dateOf(midnight.getTime());
}

/** Year, month and day. */
function partsOf(date: string, cell: string): number[] {
  const iso = YEAR_FIRST.exec(date);
  if (iso) return [iso[1], iso[3], iso[4]].map(Number);

  const named = (DAY_THEN_NAME.exec(date) ?? NAME_THEN_DAY.exec(date))?.groups;
  if (named) {
    const month = MONTHS.findIndex(pattern => pattern.test(keyOf(named.name ?? ''))) + 1;
    return [Number(named.year), month, Number(named.day)];
  }

  const [, left, separator, middle, right = ''] = YEAR_LAST.exec(date) ?? [];
  const [first, second, year] = [Number(left), Number(middle), Number(right)];
  if (!separator || (separator === '-' && right.length === 2)) {
    const remedy = /^\d{5}([.,]\d+)?$/.test(date) ? 'format the cell as a date, or write' : 'write';
    throw new CellProblem(`"${cell}" is not a date and time; ${remedy} it like ${EXAMPLE}`);
  }
  if (separator === '.' || first > 12 || first === second) return [year, second, first];
  if (second > 12) return [year, first, second];
  throw new CellProblem(
    `"${date}" is ambiguous, as day or month may come first; write it like ${EXAMPLE}`,
  );
}

/** As the feed writes a time. */
export function feedTime(day: Day, time: number, offset = ''): string {
  return new Date(midnightOf(day) + time).toISOString().slice(0, 19) + offset;
}
