import { dirname } from 'node:path';
import { FEED_LIMITS, type FeedProblem } from '@foyer/core/feed/check';
import { DEFAULT_TIME_ZONE } from '@foyer/core/feed/schema';
import { createClock, isTimeZone } from '@foyer/core/time/clock';
import { stillsIn } from '../../stills/folder';
import { tableOf, type Columns, type Table } from '../../tables/table';
import type { FeedSource } from '../source';
import { SHEET_KEYS, SHEETS, type SheetKey } from './columns';
import { findSheets } from './finding';
import { runtimesOf, timesOf } from './times';

type Tables = { [Key in SheetKey]?: Table<(typeof SHEETS)[Key]['columns']> };
type AnyTables = Partial<Record<string, Table<Columns>>>;

const REFERRED_TABLE: Record<string, SheetKey> = {
  filmId: 'films',
  venueId: 'venues',
  sectionId: 'sections',
};

const MOST_ROWS: Partial<Record<SheetKey, number>> = FEED_LIMITS;

/** Reads a workbook or a folder of CSV files as the feed that it describes. */
export async function readSheetSource(path: string, isFolder: boolean): Promise<FeedSource> {
  const { sheets, missing, problems, notes } = await findSheets(path, isFolder);
  const tables: AnyTables = Object.fromEntries(
    [...sheets].map(([key, sheet]) => [
      key,
      tableOf<Columns>(sheet, SHEETS[key].columns, MOST_ROWS[key]),
    ]),
  );
  const input = feedOf(tables as Tables);

  const isUnread = (key = ''): boolean =>
    missing.includes(key as SheetKey) || tables[key]?.isReadable === false;
  function describe({ table: key, index, field = '', cause }: FeedProblem): string | undefined {
    const table = tables[key];
    const row = table?.allRows[key === 'meta' ? 0 : (index ?? -1)];
    if (isUnread(key) || isUnread(REFERRED_TABLE[field]) || row?.flawed.has(field))
      return undefined;
    if (table && row) return `${table.locate(row.number, field)}: ${cause}`;
    return `${sheets.get(key as SheetKey)?.label ?? path}: ${`${field} ${cause}`.trim()}`;
  }

  const inOrder = SHEET_KEYS.flatMap(key => tables[key] ?? []);
  return {
    input,
    stills: stillsIn(isFolder ? path : dirname(path)),
    problems: [...problems, ...inOrder.flatMap(table => table.problems)],
    notes: [...notes, ...inOrder.flatMap(table => table.notes)],
    describe,
  };
}

function feedOf({ meta, films, screenings, events, sections, venues, infoPages }: Tables) {
  const [festival, surplus] = meta?.allRows ?? [];
  if (surplus) meta?.problems.push(`${meta.locate(surplus.number)}: the festival has one row only`);
  const zone = festival?.values.timeZone ?? DEFAULT_TIME_ZONE;
  const clock = createClock(isTimeZone(zone) ? zone : DEFAULT_TIME_ZONE);

  const records = (table?: { allRows: { values: object }[] }, more: object[] = []) =>
    table?.allRows.map((row, index) => ({ ...row.values, ...more[index] })) ?? [];
  const runtimes = runtimesOf(screenings?.allRows ?? [], films?.allRows ?? []);
  return {
    meta: festival?.values ?? {},
    films: records(films),
    screenings: records(screenings, screenings && timesOf(screenings, clock, runtimes)),
    events: records(events, events && timesOf(events, clock)),
    sections: records(sections),
    venues: records(venues),
    infoPages: records(infoPages),
  };
}
