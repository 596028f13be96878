import { HOUR, MINUTE } from '@foyer/core/time/clock';
import type { Services } from '../../services';
import { refuse, retryAfter } from '../refuse';
import { digest } from './tokens';

export interface AttemptLimit {
  key: string;
  allowed: number;
  window: number;
}

const limit = (allowed: number, window: number, ...subject: string[]): AttemptLimit => ({
  key: digest(JSON.stringify(subject)),
  allowed,
  window,
});

const mailboxFrom = (email: string, address: string) =>
  limit(10, 15 * MINUTE, 'signIn', email, address);
const mailbox = (email: string) => limit(100, 15 * MINUTE, 'signIn mailbox', email);

/**
 * Only failures count. The tight limit is on one mailbox from one address, so that neither a
 * neighbour's typos nor someone elsewhere locks a member out.
 */
export const signInLimits = (email: string, address: string): AttemptLimit[] => [
  mailboxFrom(email, address),
  mailbox(email),
  limit(2_500, 15 * MINUTE, 'signIn address', address),
];

export const resetLimits = (email: string, address: string): AttemptLimit[] => [
  limit(5, HOUR, 'reset mailbox', email),
  limit(1_000, HOUR, 'reset address', address),
];

export async function refuseWhenSpent({ db, now }: Services, limits: AttemptLimit[]) {
  const allowed = new Map(limits.map(entry => [entry.key, entry.allowed]));
  const rows = await db
    .selectFrom('attempts')
    .selectAll()
    .where('key', 'in', [...allowed.keys()])
    .where('expires_at', '>', now())
    .execute();
  const spent = rows.find(row => row.count >= (allowed.get(row.key) ?? 0));
  if (spent) refuse('tooManyAttempts', retryAfter(spent.expires_at - now()));
}

/** Counts an attempt, and refuses it when it is one too many. */
export async function countAttempt({ db, now }: Services, limits: AttemptLimit[]) {
  await db.deleteFrom('attempts').where('expires_at', '<=', now()).execute();
  for (const { key, allowed, window } of limits) {
    const { count, expires_at } = await db
      .insertInto('attempts')
      .values({ key, count: 1, expires_at: now() + window })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet(row => ({ count: row('attempts.count', '+', 1) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (count > allowed) refuse('tooManyAttempts', retryAfter(expires_at - now()));
  }
}

/** Whoever has proved that the mailbox is theirs need not wait out earlier typos. */
export async function forgiveFailures({ db }: Services, email: string, address: string) {
  const keys = [mailboxFrom(email, address).key, mailbox(email).key];
  await db.deleteFrom('attempts').where('key', 'in', keys).execute();
}
