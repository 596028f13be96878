import type { Db } from '../db/schema';
import type { Services } from '../services';

export type Store = Pick<Services, 'db' | 'now'>;

/** The signed-in, accredited caller. */
export interface Member {
  id: string;
  edition: number;
}

export const timestamp = (milliseconds: number): string => new Date(milliseconds).toISOString();

/**
 * Runs `work` in a transaction that first takes these accounts' rows, so that what it reads about
 * them stays true until it commits, across processes too. The fixed order rules out a deadlock.
 */
export function withAccountsLocked<Result>(
  db: Db,
  accountIds: string[],
  work: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async transaction => {
    for (const id of accountIds.toSorted()) {
      await transaction
        .updateTable('accounts')
        .set(row => ({ created_at: row.ref('created_at') }))
        .where('id', '=', id)
        .execute();
    }
    return work(transaction);
  });
}
