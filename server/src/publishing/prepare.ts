import { checkFeed, FEED_LIMITS, type FeedProblem } from '@foyer/core/feed/check';
import { Feed } from '@foyer/core/feed/schema';
import { refuseIfLarger } from '../files';
import { currentMeta, storeProgramme, versionOf } from '../programme/store';
import { refuseIfAny } from '../refusal';
import type { Services } from '../services';
import { importStills, stillNamesOf, type FilmStills } from '../stills/importing';
import { resizeStill } from '../stills/sizes';
import { deleteUnusedStills, heldStillNames, storeStill } from '../stills/store';
import type { FeedSource } from './source';
import { tidyFeed } from './tidy';

export interface Preparation {
  /** Stills are resized all the same, to find the broken ones, but none is stored. */
  isTrial?: boolean;
  resize?: typeof resizeStill;
  progress?(what: string, done: number, total: number): void;
}

/** Turns a source into the feed that apps would get, or refuses with every problem in it. */
export async function prepareFeed(
  { db, now }: Services,
  source: FeedSource,
  { isTrial = false, resize = resizeStill, progress }: Preparation = {},
): Promise<{ feed: Feed; notes: string[] }> {
  const described = (found: FeedProblem[]): string[] =>
    found.flatMap(problem => source.describe(problem) ?? []);

  const first = checkFeed(source.input);
  const notes = first.ok ? tidyFeed(first.feed) : [];
  // Checked again, because a title that was only markup is now missing.
  const checked = first.ok ? checkFeed(first.feed) : first;
  const problems = [...source.problems, ...described(checked.ok ? [] : checked.problems)];

  const films = checked.ok ? checked.feed.films : stillsNamedIn(source.input);
  const stills = await importStills(films, {
    files: source.stills,
    held: await heldStillNames(db),
    // A feed that is refused anyway is refused soon: its stills are only looked for.
    resize: problems.length > 0 ? async original => original : resize,
    async store(name, bytes) {
      if (!isTrial && problems.length === 0) await storeStill(db, name, bytes, now());
    },
    progress: (done, total) => progress?.('Stills', done, total),
  });
  refuseIfAny([...problems, ...described(stills.problems)]);

  // The schema puts the fields in order, so that the version depends on content alone.
  const feed = Feed.parse(checked.ok && checked.feed);
  feed.meta.version = versionOf(feed);
  feed.meta.updatedAt = new Date(now()).toISOString();
  refuseIfLarger('The programme', Buffer.byteLength(JSON.stringify(feed)), FEED_LIMITS.bytes);
  return { feed, notes: [...source.notes, ...described([...notes, ...stills.notes])] };
}

export async function publishFeed(
  { db, now }: Services,
  feed: Feed,
  replaces: string | undefined,
): Promise<void> {
  await storeProgramme(db, { feed, stills: stillNamesOf(feed.films), replaces });
  await deleteUnusedStills(db, now());
}

/** For callers with nobody to ask: the demo and tests. */
export async function publishUnasked(
  services: Services,
  source: FeedSource,
  preparation?: Preparation,
) {
  const prepared = await prepareFeed(services, source, preparation);
  await publishFeed(services, prepared.feed, (await currentMeta(services.db))?.version);
  return prepared;
}

function stillsNamedIn(input: unknown): FilmStills[] {
  const films = (input as { films?: unknown } | null)?.films;
  if (!Array.isArray(films) || films.length > FEED_LIMITS.films) return [];
  return films.map(film => ({
    id: String(film?.id ?? ''),
    stillUrl: typeof film?.stillUrl === 'string' ? film.stillUrl.trim() : undefined,
  }));
}
