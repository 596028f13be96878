import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { refuseFile } from '../../files';
import { Refusal } from '../../refusal';
import { keyOf } from '../../tables/cells';
import { readCsv } from '../../tables/csv';
import { isCsv, type Sheet } from '../../tables/sheet';
import { SHEET_KEYS, SHEETS, type SheetKey } from './columns';

const NEEDED: SheetKey[] = ['meta', 'films'];

/** Exports put the workbook's name first, and people a number last: "Programme - Films 2027". */
function tableNamed(name: string): SheetKey | undefined {
  const parts = name.replace(/\d/g, '').split('-');
  const candidates = parts.map((_, first) => keyOf(parts.slice(first).join()));
  return SHEET_KEYS.find(key => SHEETS[key].names.some(known => candidates.includes(keyOf(known))));
}

async function sheetsIn(folder: string): Promise<Sheet[]> {
  const all = await readdir(folder).catch(error => refuseFile(folder, error));
  // Spreadsheets and macOS leave hidden files beside the real ones.
  const files = all.filter(name => isCsv(name) && !/^[.~]/.test(name)).sort();
  if (files.length === 0) throw new Refusal(`${folder}: there are no CSV files in this folder`);
  return Promise.all(files.map(name => readCsv(join(folder, name))));
}

/** Which sheet of a workbook, or which file of a folder, is which table. */
export async function findSheets(path: string, isFolder: boolean) {
  const found = isFolder
    ? await sheetsIn(path)
    : await (await import('../../tables/workbook')).readWorkbook(path);
  const sheets = new Map<SheetKey, Sheet>();
  const problems: string[] = [];
  const notes: string[] = [];
  const known = SHEET_KEYS.map(key => SHEETS[key].names[0]).join(', ');
  for (const sheet of found) {
    const key = tableNamed(sheet.name);
    const twin = key && sheets.get(key);
    if (!key) notes.push(`${sheet.label} was not read; its name is none of: ${known}`);
    else if (twin) problems.push(`${sheet.label} and ${twin.label} are the same table; keep one`);
    else sheets.set(key, sheet);
  }
  // Films may be announced before their screenings, but a misspelt name must not pass for that.
  const needed: SheetKey[] = notes.length > 0 ? [...NEEDED, 'screenings'] : NEEDED;
  const missing = needed.filter(key => !sheets.has(key));
  for (const key of missing) {
    const [name] = SHEETS[key].names;
    problems.push(
      `${path}: there is no ${isFolder ? `file ${name}.csv` : `sheet "${name}"`}; add it, or rename one`,
    );
  }
  return { sheets, missing, problems, notes };
}
