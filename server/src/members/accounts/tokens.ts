import { createHash, randomBytes } from 'node:crypto';
import { DAY, HOUR } from '@foyer/core/time/clock';
import type { Db } from '../../db/schema';
import type { MemberTables } from '../tables';

export const LIFETIMES = { signIn: 30 * DAY, invitation: 14 * DAY, reset: HOUR };

type Purpose = MemberTables['tokens']['purpose'];

export const digest = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

/** Only the token's hash is stored. */
export async function issueToken(
  db: Db,
  accountId: string,
  kind: keyof typeof LIFETIMES,
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString('hex');
  await db
    .deleteFrom('tokens')
    .where('account_id', '=', accountId)
    .where('expires_at', '<=', now)
    .execute();
  await db
    .insertInto('tokens')
    .values({
      hash: digest(token),
      account_id: accountId,
      purpose: kind === 'signIn' ? 'signIn' : 'password',
      expires_at: now + LIFETIMES[kind],
    })
    .execute();
  return token;
}

export function validToken(db: Db, token: string, purpose: Purpose, now: number) {
  return db
    .selectFrom('tokens')
    .select('tokens.account_id')
    .where('hash', '=', digest(token))
    .where('purpose', '=', purpose)
    .where('expires_at', '>', now);
}

export async function endToken(db: Db, token: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', digest(token)).execute();
}
