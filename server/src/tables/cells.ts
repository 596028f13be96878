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
  if (cell instanceof Date) {
    throw new CellProblem(
      'the spreadsheet turned this into a date; format the cell as text and type it again',
    );
  }
  return String(cell);
};

/** Entries separated by commas, semicolons, bars or line breaks. */
export const list: CellReader<string[]> = cell =>
  text(cell)
    .split(/[,;|\n]/)
    .map(entry => entry.trim())
    .filter(Boolean);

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

export const yesNo: CellReader<boolean> = cell => yesOrNo(cell) === 'yes';
