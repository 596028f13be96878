import { extname } from 'node:path';
import { Refusal } from '../refusal';
import type { Cell } from './cells';

export type Row = (Cell | null)[];

export interface Grid {
  rows: Row[];
  /** What makes the whole sheet unreadable, and where it shows first (counted from 0). */
  fault?: { row: number; column?: number; cause: string };
  /** In text, a row that is longer than the header means that its cells have slipped. */
  separator?: string;
}

export interface Sheet {
  /** The worksheet's name, or the file's without its ending. */
  name: string;
  /** How messages name it. */
  label: string;
  /** `rate` says how well some first rows fit the table, which settles a CSV file's separator. */
  grid(rate: (rows: Row[]) => number): Grid;
}

export const TABLE_LIMIT_BYTES = 20 * 1024 * 1024;

/** The header is looked for in this many rows. */
export const ROWS_ABOVE_DATA = 30;

export const isCsv = (path: string): boolean => /^\.[ct]sv$/i.test(extname(path));

/** Refuses the kinds of workbook that cannot be read. */
export function isWorkbook(path: string): boolean {
  if (/^\.(xls|xlsb|ods|numbers)$/i.test(extname(path))) {
    throw new Refusal(`${path}: this kind of file cannot be read; save it as an .xlsx workbook`);
  }
  return /^\.xls[xm]$/i.test(extname(path));
}
