import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { CellProblem, keyOf, type CellReader } from './cells';

export interface Column<Value> {
  read: (cell: Parameters<CellReader<Value>>[0]) => Value;
  isRequired: boolean;
  /** Other headers for the column, besides its key. */
  aliases: string[];
}

export function required<Value>(read: CellReader<Value>, ...aliases: string[]): Column<Value> {
  return { read, isRequired: true, aliases };
}

export function optional<Value>(
  read: CellReader<Value>,
  ...aliases: string[]
): Column<Value | undefined> {
  return { read, isRequired: false, aliases };
}

export type Columns = Record<string, Column<unknown>>;
export type Values<Of extends Columns> = { [Key in keyof Of]: ReturnType<Of[Key]['read']> };

export interface Table<Of extends Columns> {
  /** The rows without a problem, with their numbers as the spreadsheet shows them. */
  rows: { number: number; values: Values<Of> }[];
  problems: string[];
  /** Worth telling the editor, such as a column that was not read. */
  notes: string[];
  /** `people.csv, row 4, column "E-Mail"`, to begin a problem of the caller's own. */
  locate(row: number, column?: keyof Of & string): string;
}

export async function readTable<Of extends Columns>(file: string, columns: Of): Promise<Table<Of>> {
  const [header = [], ...lines] = Papa.parse<string[]>(await readFile(file, 'utf8')).data;
  const locate = (row: number, column?: string) =>
    `${file}, row ${row}${column ? `, column "${column}"` : ''}`;
  const table: Table<Of> = { rows: [], problems: [], notes: [], locate };
  lines.forEach((line, index) => {
    if (!line.join('').trim()) return;
    const known = table.problems.length;
    const values: Record<string, unknown> = {};
    for (const [key, { read, isRequired, aliases }] of Object.entries(columns)) {
      const names = [key, ...aliases].map(keyOf);
      const cell = line[header.findIndex(name => names.includes(keyOf(name)))]?.trim();
      try {
        if (cell) values[key] = read(cell);
        else if (isRequired) throw new CellProblem('is empty; fill it in');
      } catch (error) {
        if (!(error instanceof CellProblem)) throw error;
        table.problems.push(`${locate(index + 2, key)}: ${error.message}`);
      }
    }
    if (table.problems.length === known) {
      table.rows.push({ number: index + 2, values: values as Values<Of> });
    }
  });
  return table;
}
