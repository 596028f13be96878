import type { SetPasswordInput, SignInInput } from '@foyer/core/members/account';
import type { Db } from '../../db/schema';
import type { Services } from '../../services';
import { withAccountsLocked } from '../member';
import { refuse } from '../refuse';
import { countAttempt, forgiveFailures, refuseWhenSpent, signInLimits } from './attempts';
import { hashPassword, passwordMatches } from './passwords';
import { issueToken, validToken } from './tokens';

export function accountByEmail(db: Db, email: string) {
  return db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function signIn(services: Services, input: SignInInput, address: string) {
  const { db, now } = services;
  const limits = signInLimits(input.email, address);
  await refuseWhenSpent(services, limits);
  const account = await accountByEmail(db, input.email);
  if (!(await passwordMatches(account?.password_hash, input.password)) || !account) {
    await countAttempt(services, limits);
    refuse('wrongCredentials');
  }
  // A burst of guesses all passes the first check; the right one among them must not stand out.
  await refuseWhenSpent(services, limits);
  return withAccountsLocked(db, [account.id], async transaction => {
    const current = await accountByEmail(transaction, input.email);
    if (current?.password_hash !== account.password_hash) refuse('wrongCredentials');
    return issueToken(transaction, account.id, 'signIn', now());
  });
}

/** Ends every other link and sign-in of the account, and returns a new sign-in. */
export async function setPassword(services: Services, input: SetPasswordInput, address: string) {
  const { db, now } = services;
  const ownerOfLink = async (source: Db) =>
    (await validToken(source, input.token, 'password', now()).executeTakeFirst())?.account_id ??
    refuse('invalidLink');

  const accountId = await ownerOfLink(db);
  const passwordHash = await hashPassword(input.password);
  const { email, token } = await withAccountsLocked(db, [accountId], async transaction => {
    await ownerOfLink(transaction);
    await transaction.deleteFrom('tokens').where('account_id', '=', accountId).execute();
    const account = await transaction
      .updateTable('accounts')
      .set({ password_hash: passwordHash })
      .where('id', '=', accountId)
      .returning('email')
      .executeTakeFirstOrThrow();
    return { ...account, token: await issueToken(transaction, accountId, 'signIn', now()) };
  });
  await forgiveFailures(services, email, address);
  return token;
}
