import { DAY } from '@foyer/core/time/clock';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';

// Stills live in the database, so that every server process and every backup has them.

export async function heldStillNames(db: Db): Promise<Set<string>> {
  const rows = await db.selectFrom('stills').select('name').execute();
  return new Set(rows.map(row => row.name));
}

export async function readStill(db: Db, name: string): Promise<Buffer | undefined> {
  const query = db.selectFrom('stills').select('bytes').where('name', '=', name);
  return (await query.executeTakeFirst())?.bytes;
}

export async function storeStill(db: Db, name: string, bytes: Buffer, now: number): Promise<void> {
  await db
    .insertInto('stills')
    .values({ name, bytes, used_at: now })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ used_at: now }))
    .execute();
}

/** Spares the newest stills, because another editor may be about to publish them. */
export async function deleteUnusedStills(db: Db, now: number): Promise<void> {
  const programmes = await db.selectFrom('programmes').select('stills').execute();
  const shown = new Set(programmes.flatMap(row => JSON.parse(row.stills) as string[]));
  const old = await db
    .selectFrom('stills')
    .select('name')
    .where('used_at', '<', now - DAY)
    .execute();
  const unused = old.map(row => row.name).filter(name => !shown.has(name));
  for (const names of inBatches(unused)) {
    await db.deleteFrom('stills').where('name', 'in', names).execute();
  }
}
