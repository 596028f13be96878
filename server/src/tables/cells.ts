import { fold } from '@foyer/core/text/fold';

/** A cell that is not empty. Only a workbook has numbers, flags and dates; CSV has text. */
export type Cell = string | number | boolean | Date;

/** What is wrong with a cell and how to mend it. The table reader adds file, row and column. */
export class CellProblem extends Error {}

export type CellReader<Value> = (cell: Cell) => Value;

/** Compares headers and keywords whatever their case, accents, spaces and signs. */
export function keyOf(words: string): string {
  return fold(words).replace(/[^\p{L}\p{N}]/gu, '');
}

export const text: CellReader<string> = cell => {
  if (typeof cell === 'string' || typeof cell === 'number') return String(cell);
  const kind = cell instanceof Date ? 'a date' : 'TRUE or FALSE';
  throw new CellProblem(
    `the spreadsheet turned this into ${kind}; format the cell as text and type it again`,
  );
};

export const identifier: CellReader<string> = cell => {
  if (!/^\d[.,]\d+E\+\d+$/i.test(text(cell))) return text(cell);
  throw new CellProblem(
    `the spreadsheet shortened this id to "${cell}"; format the column as text and type it again`,
  );
};

export function entriesOf(cell: Cell, separator: RegExp): string[] {
  return text(cell)
    .split(separator)
    .map(entry => entry.trim())
    .filter(Boolean);
}

/** Entries separated by commas, semicolons, bars or line breaks. */
export const list: CellReader<string[]> = cell => entriesOf(cell, /[,;|\n]/);

/** A list in which, beside another separator, a comma is part of a name: "Ray, Jr.; Kim". */
export const names: CellReader<string[]> = cell =>
  entriesOf(cell, /[;|\n]/.test(text(cell)) ? /[;|\n]/ : /,(?!\s*[JS]r\b)/);

/** For values under 1,000, where neither a comma nor a point can be a thousands separator. */
export const decimal: CellReader<number> = cell => {
  const written = text(cell).normalize('NFKC').replace('−', '-').replace(/\s*°$/, '');
  if (/^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i.test(written)) return Number(written.replace(',', '.'));
  throw new CellProblem(`"${cell}" is not a number; write one such as 52.52 or 52,52`);
};

export const wholeNumber: CellReader<number> = cell => {
  const written = text(cell).normalize('NFKC');
  const value = Number(written.replace(',', '.'));
  // "2.000" is two in English and two thousand in German.
  if (Number.isInteger(value) && /^[+-]?\d+([.,]00?|([.,]\d+)?e[+-]?\d+)?$/i.test(written)) {
    return value;
  }
  throw new CellProblem(`"${cell}" is not a whole number; write digits only, such as 95`);
};

export const minutes: CellReader<number> = cell => {
  if (cell instanceof Date) throw new CellProblem('is a time; write the minutes, such as 95');
  return wholeNumber(text(cell).replace(/(?<=\d)\s*(min[a-z]*\.?|['’′])$/i, ''));
};

/** One of the keys, written as itself or as one of its other spellings. */
export function choice<Value extends string>(
  spellings: Record<Value, string[]>,
): CellReader<Value> {
  const values = Object.keys(spellings) as Value[];
  const bySpelling = new Map(
    values.flatMap(value =>
      [value, ...spellings[value]].map(word => [keyOf(word), value] as const),
    ),
  );
  return cell => {
    const value = bySpelling.get(keyOf(text(cell)));
    if (value) return value;
    throw new CellProblem(`"${cell}" is not known here; write one of: ${values.join(', ')}`);
  };
}

const yesOrNo = choice({
  yes: ['ja', 'true', 'wahr', 'y', 'j', 'x', '1'],
  no: ['nein', 'false', 'falsch', 'n', '0'],
});

export const yesNo: CellReader<boolean> = cell =>
  typeof cell === 'boolean' ? cell : yesOrNo(cell) === 'yes';
