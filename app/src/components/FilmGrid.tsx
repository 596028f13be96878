import type { Film } from '@foyer/core/feed/schema';
import type { FiledFilm } from '@foyer/core/programme/alphabet';
import type { ReactElement } from 'react';

import { FilmCardRow } from './FilmCard';
import { RowHeading } from './RowList';

export type GridRow =
  | { type: 'letter'; key: string; letter: string }
  | { type: 'films'; key: string; films: Film[]; columns: number };

export const letterKey = (letter: string): string => `letter:${letter}`;

/** Lays films out in lines of cards, with a heading wherever the letter changes. */
export function gridRows(
  films: readonly (Pick<FiledFilm, 'film'> & Partial<FiledFilm>)[],
  columns: number,
): GridRow[] {
  const rows: GridRow[] = [];
  let lastLetter: string | undefined;
  for (const { film, letter } of films) {
    if (letter && letter !== lastLetter)
      rows.push({ type: 'letter', key: letterKey(letter), letter });
    lastLetter = letter;
    const line = rows[rows.length - 1];
    if (line?.type === 'films' && line.films.length < columns) line.films.push(film);
    else rows.push({ type: 'films', key: `film:${film.id}`, films: [film], columns });
  }
  return rows;
}

export function renderGridRow({ item }: { item: GridRow }): ReactElement {
  return item.type === 'letter' ? (
    <RowHeading text={item.letter} />
  ) : (
    <FilmCardRow films={item.films} columns={item.columns} />
  );
}
