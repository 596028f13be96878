import { isAbsolute, relative, resolve, sep } from 'node:path';
import { isFile, readInput } from '../files';
import { Refusal } from '../refusal';

const STILL_LIMIT_BYTES = 100 * 1024 * 1024;

/** The picture that a film names, or undefined when there is none of that name. */
export type StillFiles = (name: string) => Promise<Buffer | undefined>;

/** Looks beside the programme and in its `stills` folder, and never outside. */
export function stillsIn(folder: string): StillFiles {
  return async name => {
    const written = name.replaceAll('\\', '/');
    const inside = relative(folder, resolve(folder, written));
    if (inside.split(sep)[0] === '..' || isAbsolute(inside)) {
      throw new Refusal(`"${name}" lies outside the programme's folder; move it there`);
    }
    // macOS may store "ü" as two characters where a spreadsheet has one.
    for (const form of ['NFC', 'NFD']) {
      for (const subfolder of ['.', 'stills']) {
        const path = resolve(folder, subfolder, inside.normalize(form));
        if (await isFile(path)) return readInput(path, STILL_LIMIT_BYTES);
      }
    }
    return undefined;
  };
}
