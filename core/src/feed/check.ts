import { createClock, isTimeZone, type FestivalClock } from '../time/clock';
import { DEFAULT_TIME_ZONE, Feed, TABLES, type Table } from './schema';

export const FEED_LIMITS = { films: 5_000, screenings: 20_000, bytes: 20 * 1024 * 1024 };

export interface FeedProblem {
  table: Table | 'meta' | 'feed';
  /** The record's position in its table, from 0. */
  index?: number;
  id?: string;
  field?: string;
  cause: string;
}

export type FeedCheck = { ok: true; feed: Feed } | { ok: false; problems: FeedProblem[] };

const REFERENCES: [from: Table, field: string, to: Table][] = [
  ['films', 'sectionId', 'sections'],
  ['screenings', 'filmId', 'films'],
  ['screenings', 'venueId', 'venues'],
  ['events', 'venueId', 'venues'],
];

const NEEDS_ONE_LANGUAGE: [table: Table, field: string][] = [
  ['events', 'title'],
  ['sections', 'name'],
  ['infoPages', 'title'],
];

/** Lists every problem at once, so the rules across records read the input as it came. */
export function checkFeed(input: unknown): FeedCheck {
  const excess = limitProblems(input);
  if (excess.length > 0) return { ok: false, problems: excess };

  const parsed = Feed.safeParse(input);
  const problems: FeedProblem[] = [
    ...(parsed.error?.issues ?? []).map(issue => shapeProblem(input, issue.path, issue.message)),
    ...idProblems(input),
    ...languageProblems(input),
    ...timeProblems(input),
  ];
  return parsed.success && problems.length === 0
    ? { ok: true, feed: parsed.data }
    : { ok: false, problems };
}

/** `screenings "s1" venueId: no record in venues has the id "v9"` */
export function describeProblem({ table, index, id, field, cause }: FeedProblem): string {
  const record = id ? JSON.stringify(id) : index === undefined ? undefined : `number ${index + 1}`;
  return `${[table, record, field].filter(Boolean).join(' ')}: ${cause}`;
}

function valueOf(record: unknown, field: string): unknown {
  return (record as Record<string, unknown> | null | undefined)?.[field];
}

function textOf(record: unknown, field: string): string {
  const value = valueOf(record, field);
  return typeof value === 'string'
    ? value.trim()
    : typeof value === 'number' && value
      ? String(value)
      : '';
}

function recordsOf(input: unknown, table: Table): unknown[] {
  const records = valueOf(input, table);
  return Array.isArray(records) ? records : [];
}

function problemAt(
  input: unknown,
  table: Table,
  index: number,
  field: string | undefined,
  cause: string,
): FeedProblem {
  return {
    table,
    index,
    id: textOf(recordsOf(input, table)[index], 'id') || undefined,
    field,
    cause,
  };
}

function limitProblems(input: unknown): FeedProblem[] {
  return (['films', 'screenings'] as const).flatMap(table => {
    const count = recordsOf(input, table).length;
    const limit = FEED_LIMITS[table];
    return count > limit
      ? [{ table, cause: `${count} records are more than the limit of ${limit}` }]
      : [];
  });
}

function shapeProblem(
  input: unknown,
  [table, step, field]: PropertyKey[],
  cause: string,
): FeedProblem {
  return typeof step === 'number'
    ? problemAt(input, table as Table, step, field as string | undefined, cause)
    : {
        table: (table ?? 'feed') as FeedProblem['table'],
        field: step as string | undefined,
        cause,
      };
}

function idProblems(input: unknown): FeedProblem[] {
  const problems: FeedProblem[] = [];
  const idsByTable = new Map<Table, Set<string>>();
  for (const table of TABLES) {
    const ids = new Set<string>();
    idsByTable.set(table, ids);
    recordsOf(input, table).forEach((record, index) => {
      const id = valueOf(record, 'id') === 0 ? '0' : textOf(record, 'id');
      if (id && ids.has(id)) {
        problems.push(
          problemAt(input, table, index, 'id', 'is a duplicate: an earlier record has this id'),
        );
      }
      ids.add(id);
    });
  }
  for (const [from, field, to] of REFERENCES) {
    recordsOf(input, from).forEach((record, index) => {
      const id = valueOf(record, field) === 0 && from !== 'films' ? '0' : textOf(record, field);
      if (id && !idsByTable.get(to)?.has(id)) {
        problems.push(
          problemAt(input, from, index, field, `no record in ${to} has the id "${id}"`),
        );
      }
    });
  }
  return problems;
}

function languageProblems(input: unknown): FeedProblem[] {
  return NEEDS_ONE_LANGUAGE.flatMap(([table, field]) =>
    recordsOf(input, table).flatMap((record, index) =>
      textOf(record, `${field}De`) || textOf(record, `${field}En`)
        ? []
        : [problemAt(input, table, index, `${field}En`, `is missing, and so is ${field}De`)],
    ),
  );
}

function timeProblems(input: unknown): FeedProblem[] {
  const problems: FeedProblem[] = [];
  const timeZone = textOf(valueOf(input, 'meta'), 'timeZone') || DEFAULT_TIME_ZONE;
  const zoneIsKnown = isTimeZone(timeZone);
  if (!zoneIsKnown) {
    const cause = `unknown time zone "${timeZone}"; use an IANA name such as ${DEFAULT_TIME_ZONE}`;
    problems.push({ table: 'meta', field: 'timeZone', cause });
  }
  const clock: FestivalClock = createClock(zoneIsKnown ? timeZone : 'UTC');

  for (const table of ['screenings', 'events'] as const) {
    recordsOf(input, table).forEach((record, index) => {
      const read = (field: string): number => {
        const text = textOf(record, field);
        const instant = clock.instantOf(text);
        if (text && Number.isNaN(instant)) {
          const cause = `"${text}" is not a date and time such as 2027-02-12T19:30`;
          problems.push(problemAt(input, table, index, field, cause));
        }
        return instant;
      };
      if (read('startsAt') > read('endsAt')) {
        const cause = `the end ${textOf(record, 'endsAt')} is before the start ${textOf(record, 'startsAt')}`;
        problems.push(problemAt(input, table, index, 'endsAt', cause));
      }
    });
  }
  return problems;
}
