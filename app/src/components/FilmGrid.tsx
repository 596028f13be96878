import { chunksOf, groupBy } from '@foyer/core/collections';
import type { Film } from '@foyer/core/feed/schema';
import type { FiledFilm } from '@foyer/core/programme/alphabet';
import type { ReactElement } from 'react';

import { FilmCardRow } from './FilmCard';
import { RowHeading } from './RowList';

export type GridRow =
  | { type: 'letter'; key: string; letter: string }
  | { type: 'films'; key: string; films: Film[]; columns: number };

export const letterKey = (letter: string): string => `letter:${letter}`;

/** Lays films out in lines of cards. */
export function gridRows(films: readonly Film[], columns: number): GridRow[] {
  return chunksOf(films, columns).map(line => ({
    type: 'films',
    key: `film:${line[0]?.id}`,
    films: line,
    columns,
  }));
}

/** A grid under the heading of each letter. */
export function letteredRows(filed: readonly FiledFilm[], columns: number): GridRow[] {
  return [...groupBy(filed, ({ letter }) => letter)].flatMap(([letter, group]): GridRow[] => {
    const films = group.map(({ film }) => film);
    return [{ type: 'letter', key: letterKey(letter), letter }, ...gridRows(films, columns)];
  });
}

export function renderGridRow({ item }: { item: GridRow }): ReactElement {
  return item.type === 'letter' ? (
    <RowHeading text={item.letter} />
  ) : (
    <FilmCardRow films={item.films} columns={item.columns} />
  );
}
