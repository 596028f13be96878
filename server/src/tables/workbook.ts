import { unzipSync, zipSync } from 'fflate';
import readWorksheets from 'read-excel-file/node';
import { readInput, refuseIfLarger } from '../files';
import { Refusal } from '../refusal';
import { TABLE_LIMIT_BYTES, type Sheet } from './sheet';

const UNPACKED_LIMIT_BYTES = 5 * TABLE_LIMIT_BYTES;

export async function readWorkbook(path: string): Promise<Sheet[]> {
  const bytes = await readInput(path, TABLE_LIMIT_BYTES);
  try {
    const worksheets = await readWorksheets(repacked(bytes, path), { trim: false });
    return worksheets.map(({ sheet: name, data: rows }) => ({
      name,
      label: `${path}, sheet "${name}"`,
      grid: () => ({ rows }),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      `${path}: this cannot be read as a workbook; open it, and save it again as .xlsx without a password`,
    );
  }
}

/**
 * read-excel-file takes a formula's error for an empty cell, and reads the ISO dates of a strict
 * workbook in this computer's zone. Both are handed to it as text instead.
 */
function repacked(bytes: Buffer, path: string): Buffer {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      refuseIfLarger(`${path}, unpacked`, (unpackedBytes += originalSize), UNPACKED_LIMIT_BYTES);
      return true;
    },
  });
  for (const [name, part] of Object.entries(parts)) {
    if (!name.includes('worksheets/')) continue;
    const xml = new TextDecoder().decode(part);
    parts[name] = Buffer.from(xml.replace(/(<(?:\w+:)?c\s[^<>]*?\bt=")[de]"/g, '$1str"'));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}
