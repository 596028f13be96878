import { randomUUID } from 'node:crypto';
import type { AccreditationType } from '@foyer/core/members/account';
import type { Db } from '../../db/schema';
import { inBatches } from '../../db/batches';

export interface Person {
  email: string;
  name: string;
  company: string;
  type: AccreditationType;
}

export function accreditationsOf(db: Db, edition: number) {
  return db
    .selectFrom('accreditations')
    .innerJoin('accounts', 'accounts.id', 'account_id')
    .select(['id', 'email', 'name', 'company', 'type', 'invited_at', 'revoked_at'])
    .where('edition', '=', edition);
}

async function store(db: Db, edition: number, people: Person[], now: number): Promise<void> {
  const emails = people.map(person => person.email);
  await db
    .insertInto('accounts')
    .values(emails.map(email => ({ id: randomUUID(), email, created_at: now })))
    .onConflict(conflict => conflict.column('email').doNothing())
    .execute();
  const idOf = (email: string) => db.selectFrom('accounts').select('id').where('email', '=', email);
  await db
    .insertInto('accreditations')
    .values(
      people.map(({ email, ...details }) => ({ account_id: idOf(email), edition, ...details })),
    )
    .onConflict(conflict =>
      conflict.columns(['account_id', 'edition']).doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        company: ref('excluded.company'),
        type: ref('excluded.type'),
        revoked_at: null,
      })),
    )
    .execute();
}

/** A revocation stands unless `reinstate` is set, so that running an old list cannot undo it. */
export function accredit(
  db: Db,
  edition: number,
  people: Person[],
  { now, reinstate = false }: { now: number; reinstate?: boolean },
) {
  return db.transaction().execute(async transaction => {
    const rows = await accreditationsOf(transaction, edition).execute();
    const known = new Map(rows.map(row => [row.email, row]));
    const outcome: Record<'added' | 'changed' | 'unchanged' | 'revoked', Person[]> = {
      added: [],
      changed: [],
      unchanged: [],
      revoked: [],
    };
    for (const person of people) {
      const old = known.get(person.email);
      const differs = (['name', 'company', 'type'] as const).some(
        key => old?.[key] !== person[key],
      );
      if (!old) outcome.added.push(person);
      else if (old.revoked_at !== null) outcome[reinstate ? 'changed' : 'revoked'].push(person);
      else outcome[differs ? 'changed' : 'unchanged'].push(person);
    }
    for (const batch of inBatches([...outcome.added, ...outcome.changed])) {
      await store(transaction, edition, batch, now);
    }
    return outcome;
  });
}

export async function markAccreditation(
  db: Db,
  edition: number,
  accountId: string,
  mark: { invited_at: number } | { revoked_at: number },
): Promise<void> {
  await db
    .updateTable('accreditations')
    .set(mark)
    .where('account_id', '=', accountId)
    .where('edition', '=', edition)
    .execute();
}
