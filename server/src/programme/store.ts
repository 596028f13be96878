import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gunzipSync, gzip } from 'node:zlib';
import type { Feed, ProgrammeMeta } from '@foyer/core/feed/schema';
import type { Db } from '../db/schema';
import { Refusal } from '../refusal';

const KEPT_PROGRAMMES = 20;

const newestFirst = (db: Db) => db.selectFrom('programmes').orderBy('number', 'desc');

export async function currentMeta(db: Db): Promise<ProgrammeMeta | undefined> {
  const row = await newestFirst(db).select('meta').limit(1).executeTakeFirst();
  return row && JSON.parse(row.meta);
}

export function currentBodies(db: Db) {
  return newestFirst(db).select(['meta', 'gzip', 'brotli']).limit(1).executeTakeFirst();
}

/** Reads and parses the whole programme. A route asks `app.programme`, which keeps it. */
export function currentFeed(db: Db): Promise<Feed | undefined> {
  return feedAt(db, 0);
}

export function previousFeed(db: Db): Promise<Feed | undefined> {
  return feedAt(db, 1);
}

async function feedAt(db: Db, age: number): Promise<Feed | undefined> {
  const row = await newestFirst(db).select('gzip').limit(1).offset(age).executeTakeFirst();
  return row && JSON.parse(gunzipSync(row.gzip).toString());
}

export function versionOf(feed: Feed): string {
  const content = JSON.stringify({ ...feed, meta: { ...feed.meta, version: '', updatedAt: '' } });
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

export interface Publication {
  feed: Feed;
  stills: string[];
  /** The version that the editor was told the changes against. */
  replaces: string | undefined;
}

/** One row holds a whole programme, so no reader ever sees half of one. */
export async function storeProgramme(db: Db, { feed, stills, replaces }: Publication) {
  const json = Buffer.from(JSON.stringify(feed));
  const [gzipped, brotli] = await Promise.all([
    promisify(gzip)(json, { level: 9 }),
    // The two qualities above 9 take seconds for a few percent.
    promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  ]);
  await inTurn(db, replaces, async (transaction, newest) => {
    const row = {
      number: newest + 1,
      edition: feed.meta.edition,
      version: feed.meta.version,
      meta: JSON.stringify(feed.meta),
      stills: JSON.stringify(stills),
      gzip: gzipped,
      brotli,
    };
    await transaction.insertInto('programmes').values(row).execute();
    await transaction
      .deleteFrom('programmes')
      .where('number', '<=', row.number - KEPT_PROGRAMMES)
      .execute();
  });
}

export async function withdrawProgramme(db: Db, version: string): Promise<void> {
  await inTurn(db, version, (transaction, newest) =>
    transaction.deleteFrom('programmes').where('number', '=', newest).execute(),
  );
}

async function inTurn(
  db: Db,
  expectedVersion: string | undefined,
  change: (transaction: Db, newest: number) => Promise<unknown>,
): Promise<void> {
  await db.transaction().execute(async transaction => {
    await transaction
      .updateTable('publishing')
      .set(expression => ({ turns: expression('turns', '+', 1) }))
      .execute();
    const newest = await newestFirst(transaction)
      .select(['number', 'version'])
      .limit(1)
      .executeTakeFirst();
    if (newest?.version !== expectedVersion) {
      throw new Refusal('Someone else published meanwhile. Nothing was changed; run this again.');
    }
    await change(transaction, newest?.number ?? 0);
  });
}
