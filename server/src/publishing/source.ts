import { stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { describeProblem, FEED_LIMITS, type FeedProblem } from '@foyer/core/feed/check';
import { readInput, refuseFile, utf8Text } from '../files';
import { causeOf, Refusal } from '../refusal';
import { stillsIn, type StillFiles } from '../stills/folder';
import { isCsv, isWorkbook } from '../tables/sheet';

/** A programme as the editor handed it in, not yet checked. */
export interface FeedSource {
  input: unknown;
  stills: StillFiles;
  /** Found while reading. */
  problems: string[];
  notes: string[];
  /** Says where a problem is, in the source's own terms. Undefined when it was reported already. */
  describe(problem: FeedProblem): string | undefined;
}

export function sourceOf(input: unknown, stills: StillFiles): FeedSource {
  return { input, stills, problems: [], notes: [], describe: describeProblem };
}

export async function readSource(path: string): Promise<FeedSource> {
  const isFolder = (await stat(path).catch(error => refuseFile(path, error))).isDirectory();
  if (isFolder || isWorkbook(path)) {
    return (await import('./sheets/source')).readSheetSource(path, isFolder);
  }
  if (isCsv(path)) {
    throw new Refusal(`${path}: a programme has several tables; name the folder of its CSV files`);
  }
  return sourceOf(await readJson(path), stillsIn(dirname(path)));
}

async function readJson(path: string): Promise<unknown> {
  const text = utf8Text(await readInput(path, FEED_LIMITS.bytes));
  if (text === undefined) throw new Refusal(`${path}: the text is not UTF-8; save it as UTF-8`);
  try {
    return JSON.parse(text);
  } catch (error) {
    const position = /at position (\d+)/.exec(causeOf(error))?.[1];
    const line = position ? `, line ${text.slice(0, Number(position)).split('\n').length}` : '';
    const cause = causeOf(error).replace(/\s+/g, ' ');
    throw new Refusal(`${path}${line}: this is not valid JSON (${cause})`);
  }
}
