import { isUtf8 } from 'node:buffer';
import { parse as parsePath } from 'node:path';
import Papa from 'papaparse';
import { readInput } from '../files';
import { ROWS_ABOVE_DATA, TABLE_LIMIT_BYTES, type Grid, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t'];

const NOT_UTF8 =
  'the text is not UTF-8; save the file as "CSV UTF-8" (in LibreOffice: character set UTF-8) or as .xlsx';
const BROKEN_QUOTES =
  'a quotation mark is not closed, or text follows it; enclose the whole cell in "…" and double the marks inside';

export async function readCsv(path: string): Promise<Sheet> {
  const bytes = await readInput(path, TABLE_LIMIT_BYTES);
  const content = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const parse = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(content, { delimiter, newline: '\n', preview });

  return {
    name: parsePath(path).name,
    label: path,
    grid(rate): Grid {
      const ratings = SEPARATORS.map(candidate => rate(parse(candidate, ROWS_ABOVE_DATA).data));
      const separator = SEPARATORS[ratings.indexOf(Math.max(...ratings))] ?? ',';
      const { data: rows, errors } = parse(separator);
      const quoteFault = errors[0] && { row: errors[0].row ?? 0, cause: BROKEN_QUOTES };
      return { rows, separator, fault: isUtf8(bytes) ? quoteFault : encodingFault(rows) };
    },
  };
}

function encodingFault(rows: string[][]): Grid['fault'] {
  const isGarbled = (cell: string): boolean => cell.includes('\uFFFD');
  const row = rows.findIndex(cells => cells.some(isGarbled));
  return { row, column: rows[row]?.findIndex(isGarbled), cause: NOT_UTF8 };
}
