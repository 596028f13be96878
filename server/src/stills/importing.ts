import { availableParallelism } from 'node:os';
import type { FeedProblem } from '@foyer/core/feed/check';
import type { Film } from '@foyer/core/feed/schema';
import { webUrl } from '@foyer/core/text/links';
import { unusableLink } from '../publishing/tidy';
import { Refusal } from '../refusal';
import type { StillFiles } from './folder';
import { STILL_SIZES, stillName, STILLS_PATH, type resizeStill } from './sizes';

const HAS_SCHEME = /^[a-z][a-z\d+.-]+:/i;
const HOST_AND_PATH = /^[^/\s]+\.[a-z]{2,}\//i;

export type FilmStills = Pick<Film, 'id' | 'stillUrl' | 'stillCardUrl'>;

export interface StillImport {
  files: StillFiles;
  /** The names that the database has already; those are not resized again. */
  held: Set<string>;
  resize: typeof resizeStill;
  store(name: string, bytes: Buffer): Promise<void>;
  progress(done: number, total: number): void;
}

/** Points each film at its resized still. One on another host is linked and never fetched. */
export async function importStills(films: FilmStills[], job: StillImport) {
  const problems: FeedProblem[] = [];
  const notes: FeedProblem[] = [];
  const waiting = [...films.entries()].filter(([, film]) => film.stillUrl ?? film.stillCardUrl);
  const total = waiting.length;
  let done = 0;

  async function work(): Promise<void> {
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const [index, film] = next;
      const at = { table: 'films', index, id: film.id, field: 'stillUrl' } as const;
      try {
        const note = await importStill(film, job);
        if (note) notes.push({ ...at, cause: note });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        problems.push({ ...at, cause: error.message });
      }
      job.progress(++done, total);
    }
  }
  await Promise.all(Array.from({ length: Math.min(availableParallelism(), 4) }, work));

  const inOrder = (a: FeedProblem, b: FeedProblem): number => (a.index ?? 0) - (b.index ?? 0);
  return { problems: problems.sort(inOrder), notes: notes.sort(inOrder) };
}

export function stillNamesOf(films: FilmStills[]): string[] {
  const urls = films.flatMap(film => STILL_SIZES.map(size => film[size.field]));
  return [...new Set(urls.flatMap(url => nameIn(url) ?? []))];
}

function nameIn(url: string | undefined): string | undefined {
  return url?.startsWith(STILLS_PATH) ? url.slice(STILLS_PATH.length) : undefined;
}

async function importStill(film: FilmStills, job: StillImport): Promise<string | undefined> {
  const { stillUrl: reference = '', stillCardUrl: card = '' } = film;
  const isHeld = (url: string): boolean => job.held.has(nameIn(url) ?? '');
  film.stillCardUrl = isHeld(card) ? card : HAS_SCHEME.test(card) ? webUrl(card) : undefined;
  // A programme saved from this server names the stills that it holds.
  if (!reference || isHeld(reference)) return undefined;

  const original = HAS_SCHEME.test(reference) ? undefined : await job.files(reference);
  if (original) return hold(film, original, job).then(() => undefined);
  if (!HAS_SCHEME.test(reference) && !HOST_AND_PATH.test(reference)) {
    throw new Refusal(`no file "${reference}" lies beside the programme or in its stills folder`);
  }
  film.stillUrl = webUrl(reference);
  if (!film.stillUrl) return unusableLink(reference);
  return film.stillUrl.startsWith('http:') ? 'apps show a still only over https' : undefined;
}

async function hold(film: FilmStills, original: Buffer, job: StillImport): Promise<void> {
  const reference = film.stillUrl;
  for (const size of STILL_SIZES) {
    const name = stillName(original, size);
    if (!job.held.has(name)) {
      const bytes = await job.resize(original, size).catch(() => {
        throw new Refusal(`"${reference}" cannot be read as a picture; save it as JPEG or PNG`);
      });
      await job.store(name, bytes);
      job.held.add(name);
    }
    film[size.field] = STILLS_PATH + name;
  }
}
