import { randomUUID } from 'node:crypto';
import type {
  ContactRequest,
  RequestAction,
  RequestInput,
  RequestStatus,
} from '@foyer/core/members/contacts';
import { LIMITS } from '@foyer/core/members/fields';
import { DAY } from '@foyer/core/time/clock';
import type { Db } from '../../db/schema';
import { withAccountsLocked, type Member, type Store } from '../member';
import { profileSeenBy } from '../profiles/profiles';
import { notBlocked } from '../profiles/queries';
import { refuse, retryAfter } from '../refuse';
import { openRequestWith, pairOf, requestOf, requestRow } from './lists';

async function refuseWhenBlocked(db: Db, member: Member, otherId: string): Promise<void> {
  const { isOpen } = await db
    .selectNoFrom(({ val }) => notBlocked(member, val(otherId)).as('isOpen'))
    .executeTakeFirstOrThrow();
  if (!isOpen) refuse('blocked');
}

/** A day is the last 24 hours, and withdrawn requests count too. */
async function spendDailyAllowance(db: Db, member: Member, now: number): Promise<void> {
  await db
    .deleteFrom('sent_requests')
    .where('account_id', '=', member.id)
    .where('sent_at', '<=', now - DAY)
    .execute();
  const { count, oldest } = await db
    .selectFrom('sent_requests')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('sent_at').as('oldest')])
    .where('account_id', '=', member.id)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.requestsPerDay) refuse('dailyLimit', retryAfter(oldest + DAY - now));
  await db.insertInto('sent_requests').values({ account_id: member.id, sent_at: now }).execute();
}

async function insertRequest(db: Db, member: Member, input: RequestInput, now: number) {
  await profileSeenBy(db, member, input.toUserId);
  await spendDailyAllowance(db, member, now);
  const id = randomUUID();
  const pair = pairOf(member.id, input.toUserId);
  await db
    .deleteFrom('contact_requests')
    .where('pair', '=', pair)
    .where('status', '=', 'withdrawn')
    .execute();
  await db
    .insertInto('contact_requests')
    .values({
      id,
      pair,
      from_id: member.id,
      to_id: input.toUserId,
      message: input.message,
      reply: '',
      status: 'pending',
      created_at: now,
      active_at: now,
      message_count: 0,
    })
    .execute();
  return id;
}

export function sendRequest(
  { db, now }: Store,
  member: Member,
  input: RequestInput,
): Promise<ContactRequest> {
  if (input.toUserId === member.id) refuse('ownProfile');
  return withAccountsLocked(db, [member.id, input.toUserId], async transaction => {
    await refuseWhenBlocked(transaction, member, input.toUserId);
    const open = await openRequestWith(transaction, member, input.toUserId);
    if (open?.status === 'accepted') refuse('alreadyContacts');
    if (open?.fromUserId === member.id) refuse('alreadyRequested');
    if (open) {
      await transaction
        .updateTable('contact_requests')
        .set({ status: 'accepted', reply: input.message, active_at: now() })
        .where('id', '=', open.id)
        .execute();
    }
    const id = open?.id ?? (await insertRequest(transaction, member, input, now()));
    return requestOf(await requestRow(transaction, member, id));
  });
}

const OUTCOMES = {
  accept: 'accepted',
  decline: 'declined',
  withdraw: 'withdrawn',
} satisfies Record<RequestAction, RequestStatus>;

/** The recipient accepts or declines, the sender withdraws, and either ends an accepted contact. */
export async function answerRequest(
  { db, now }: Store,
  member: Member,
  id: string,
  action: RequestAction,
): Promise<ContactRequest> {
  const otherId = (await requestRow(db, member, id)).account_id;
  const status = OUTCOMES[action];
  return withAccountsLocked(db, [member.id, otherId], async transaction => {
    const row = await requestRow(transaction, member, id);
    const endsContact = action === 'decline' && ['accepted', 'declined'].includes(row.status);
    const entitledId = action === 'withdraw' ? row.from_id : row.to_id;
    if (!endsContact && member.id !== entitledId) refuse('wrongSide');
    // An answer that is repeated, because the first reply was lost, succeeds again.
    if (row.status === status) return requestOf(row);
    if (!endsContact && row.status !== 'pending') refuse('alreadyAnswered');

    await transaction
      .updateTable('contact_requests')
      .set({ status, active_at: now() })
      .where('id', '=', id)
      .execute();
    if (action === 'decline') {
      await transaction
        .insertInto('blocks')
        .values({ blocker_id: member.id, blocked_id: otherId })
        .execute();
    }
    return requestOf({ ...row, status });
  });
}
