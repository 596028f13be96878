import { keyOf } from './cells';
import { ROWS_ABOVE_DATA, type Row } from './sheet';

export interface Header {
  /** From 0. Rows above it, such as a title, are skipped. */
  row: number;
  titles: string[];
  /** For each of the sheet's columns, the table's column that it is. */
  keys: (string | undefined)[];
  matches: number;
}

/** The first of the top rows that names the most columns. */
export function findHeader(rows: Row[], columns: Record<string, { aliases: string[] }>): Header {
  const keyByTitle = new Map(
    Object.entries(columns).flatMap(([key, { aliases }]) =>
      [key, ...aliases].map(title => [keyOf(title), key] as const),
    ),
  );
  let best: Header = { row: 0, titles: [], keys: [], matches: 0 };
  rows.slice(0, ROWS_ABOVE_DATA).forEach((cells, row) => {
    const titles = cells.map(cell => String(cell ?? '').trim());
    const keys = titles.map(title => keyByTitle.get(keyOf(title)));
    const matches = new Set(keys.filter(Boolean)).size;
    if (matches > best.matches) best = { row, titles, keys, matches };
  });
  return best;
}

/** `"Title"`, or the column's letters where it has no legible title. */
export function columnName({ titles }: Header, index: number): string {
  const title = titles[index];
  return title && !title.includes('\uFFFD') ? `"${title}"` : lettersOf(index);
}

function lettersOf(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : lettersOf(Math.floor(index / 26) - 1) + last;
}
