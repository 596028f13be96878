import { Refusal } from '../refusal';
import { CellProblem, type Cell, type CellReader } from './cells';
import { readCsv } from './csv';
import { columnName, findHeader, type Header } from './header';
import { isWorkbook, type Grid, type Row, type Sheet } from './sheet';

export interface Column<Value> {
  read: CellReader<Value>;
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

export interface TableRow<Of extends Columns> {
  /** As the spreadsheet shows it. */
  number: number;
  values: Partial<Values<Of>>;
  /** The columns whose problem has been reported. */
  flawed: Set<string>;
}

export interface Table<Of extends Columns> {
  /** The rows without a problem. */
  rows: { number: number; values: Values<Of> }[];
  /** Every row, as far as it could be read, for checks that look at other rows. */
  allRows: TableRow<Of>[];
  /** False when a problem with the whole sheet kept its rows from being read. */
  isReadable: boolean;
  problems: string[];
  /** Worth telling the editor, such as a column that was not read. */
  notes: string[];
  /** `people.csv, row 4, column "E-Mail"`, to begin a problem of the caller's own. */
  locate(row: number, column?: string): string;
}

const MOST_ROWS = 100_000;

const FORMULA_ERROR =
  /^(#(N\/A|NV|(REF|BEZUG|VALUE|WERT|NUM|ZAHL|NULL|DIV\/0|SPILL|ÜBERLAUF)!|NAME\?)|#{4,}|(Err|Fehler):5\d\d)$/;
const CONTROL_CHARACTER = /[^\P{Cc}\t\n]/u;

/** Reads a CSV file, or the sheet of a workbook that has the columns. */
export async function readTable<Of extends Columns>(file: string, columns: Of): Promise<Table<Of>> {
  if (!isWorkbook(file)) return tableOf(await readCsv(file), columns);

  const sheets = await (await import('./workbook')).readWorkbook(file);
  const tables = sheets.map(sheet => tableOf(sheet, columns));
  const filled = tables.filter(table => table.allRows.length > 0);
  const table = filled[0] ?? tables[0];
  if (table && filled.length <= 1) return table;
  throw new Refusal(`${file}: ${filled.length} sheets have these columns; put all rows in one`);
}

export function tableOf<Of extends Columns>(
  sheet: Sheet,
  columns: Of,
  mostRows = MOST_ROWS,
): Table<Of> {
  const grid = sheet.grid(rows => findHeader(rows, columns).matches);
  const header = findHeader(grid.rows, columns);
  const at = (row: number, column?: string): string =>
    `${sheet.label}, row ${row}${column ? `, column ${column}` : ''}`;
  const locate = (row: number, key?: string): string => {
    const index = key ? header.keys.indexOf(key) : -1;
    return at(row, index < 0 ? key && `"${key}"` : columnName(header, index));
  };

  const { fault } = grid;
  const problems = fault
    ? [
        `${at(fault.row + 1, fault.column === undefined ? '' : columnName(header, fault.column))}: ${fault.cause}`,
      ]
    : headerProblems(header, columns).map(cause => `${at(header.row + 1)}: ${cause}`);
  const found = problems.length === 0 ? linesBelow(header, grid) : [];
  if (found.length > mostRows) {
    problems.push(`${sheet.label}: ${found.length} rows are more than the limit of ${mostRows}`);
  }
  const isReadable = problems.length === 0;
  const lines = isReadable ? found : [];
  const hasSlipped = slipDetector(header, grid, lines);

  const allRows = lines.map(({ number, cells }): TableRow<Of> => {
    const { values, causes } = readRow(cells, header, columns);
    if (!hasSlipped(cells)) {
      for (const [key, cause] of causes) problems.push(`${locate(number, key)}: ${cause}`);
      return { number, values, flawed: new Set(causes.keys()) };
    }
    problems.push(
      `${at(number)}: has more cells than the header; enclose a cell that holds ${JSON.stringify(grid.separator)} in quotation marks, with no space before them`,
    );
    return { number, values, flawed: new Set(Object.keys(columns)) };
  });

  const width = lines.reduce((widest, line) => Math.max(widest, line.cells.length), 0);
  const notes = Array.from({ length: width }, (_, index) => index)
    .filter(index => !header.keys[index] && lines.some(line => !isEmpty(line.cells[index])))
    .map(
      index => `${sheet.label}: column ${columnName(header, index)} is not known, and was not read`,
    );
  const rows = allRows
    .filter(row => row.flawed.size === 0)
    .map(({ number, values }) => ({ number, values: values as Values<Of> }));
  return { rows, allRows, isReadable, problems, notes, locate };
}

function isEmpty(cell: Cell | null | undefined): cell is null | undefined {
  return cell === null || cell === undefined || (typeof cell === 'string' && !cell.trim());
}

function headerProblems(header: Header, columns: Columns): string[] {
  const needed = Object.keys(columns).filter(key => columns[key]?.isRequired);
  if (header.matches === 0) {
    return [`there is no header; begin with a row that names the columns ${needed.join(', ')}`];
  }
  const missing = needed
    .filter(key => !header.keys.includes(key))
    .map(key => `the column "${key}" is missing; add it, or give a column that name`);
  const doubled = header.keys.flatMap((key, index) => {
    const first = header.keys.indexOf(key);
    if (!key || first === index) return [];
    return `the columns ${columnName(header, first)} and ${columnName(header, index)} both mean "${key}"; keep one`;
  });
  return [...missing, ...doubled];
}

function linesBelow(header: Header, { rows }: Grid): { number: number; cells: Row }[] {
  // Exports in pages, and tables pasted below each other, repeat the header.
  const repeatsHeader = (cells: Row): boolean =>
    header.titles.every((title, index) => String(cells[index] ?? '').trim() === title);
  return rows
    .map((cells, index) => ({ number: index + 1, cells }))
    .slice(header.row + 1)
    .filter(({ cells }) => !cells.every(isEmpty) && !repeatsHeader(cells));
}

/** An unquoted separator pushes a row's cells to the right, even if only an empty one falls off. */
function slipDetector({ titles }: Header, { separator }: Grid, lines: { cells: Row }[]) {
  const allEndInSeparator =
    lines.length > 1 && lines.every(({ cells }) => cells.length === titles.length + 1);
  return (cells: Row): boolean =>
    separator !== undefined &&
    cells.length > titles.length &&
    !(allEndInSeparator && isEmpty(cells.at(-1)));
}

function readRow<Of extends Columns>(cells: Row, header: Header, columns: Of) {
  const values: Record<string, unknown> = {};
  const causes = new Map<string, string>();
  header.keys.forEach((key, index) => {
    const column = key && columns[key];
    if (!column) return;
    const cell = cells[index];
    try {
      if (!isEmpty(cell)) values[key] = column.read(typeof cell === 'string' ? clean(cell) : cell);
      else if (column.isRequired) throw new CellProblem('is empty; fill it in, or delete the row');
    } catch (error) {
      if (!(error instanceof CellProblem)) throw error;
      causes.set(key, error.message);
    }
  });
  return { values: values as Partial<Values<Of>>, causes };
}

function clean(cell: string): string {
  // Text pasted from Word has a vertical tab for a line break.
  const text = cell
    .replace(/\r\n?|\v/g, '\n')
    .replaceAll('\u00a0', ' ')
    .normalize()
    .trim();
  if (FORMULA_ERROR.test(text)) {
    throw new CellProblem(
      `holds the spreadsheet's error ${text}; mend the formula or type a value`,
    );
  }
  if (CONTROL_CHARACTER.test(text)) {
    throw new CellProblem('holds an invisible control character; type the text again');
  }
  return text;
}
