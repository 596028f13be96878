import type { ContactRequest, RequestsQuery } from '@foyer/core/members/contacts';
import type { PageQuery } from '@foyer/core/members/fields';
import type { Thread } from '@foyer/core/members/messages';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../../db/schema';
import { timestamp, type Member } from '../member';
import { accreditedMembers, cardOf } from '../profiles/queries';
import { refuse } from '../refuse';

const PREVIEW_LENGTH = 120;

export const pairOf = (oneId: string, otherId: string): string => [oneId, otherId].sort().join();

/** The member's requests in both directions, with those who are accredited now. */
export function requestsOf(db: Db, member: Member) {
  const otherId = sql<string>`case when from_id = ${member.id} then to_id else from_id end`;
  return accreditedMembers(db, member.edition)
    .innerJoin('contact_requests as request', join =>
      join.on('accreditations.account_id', '=', otherId),
    )
    .where(({ eb }) => eb('from_id', '=', member.id).or('to_id', '=', member.id))
    .selectAll('request');
}

export type RequestRow = InferResult<ReturnType<typeof requestsOf>>[number];

export function requestOf(row: RequestRow): ContactRequest {
  return {
    id: row.id,
    fromUserId: row.from_id,
    toUserId: row.to_id,
    message: row.message,
    reply: row.reply,
    status: row.status,
    createdAt: timestamp(row.created_at),
    other: cardOf(row.status === 'declined' ? { ...row, visible: 0 } : row),
  };
}

export async function requestRow(db: Db, member: Member, id: string): Promise<RequestRow> {
  const row = await requestsOf(db, member).where('request.id', '=', id).executeTakeFirst();
  return row ?? refuse('notFound');
}

export async function openRequestWith(db: Db, member: Member, otherId: string) {
  const row = await requestsOf(db, member)
    .where('pair', '=', pairOf(member.id, otherId))
    .where('status', 'in', ['pending', 'accepted'])
    .executeTakeFirst();
  return row && requestOf(row);
}

/** Pending ones first, then the newest. Whom the member declined, and what was withdrawn, is left out. */
export async function listRequests(db: Db, member: Member, query: RequestsQuery) {
  const rows = await requestsOf(db, member)
    .where('status', '!=', 'withdrawn')
    .where(
      'accreditations.account_id',
      'not in',
      db.selectFrom('blocks').select('blocked_id').where('blocker_id', '=', member.id),
    )
    .$if(query.direction !== undefined, requests =>
      requests.where(query.direction === 'incoming' ? 'to_id' : 'from_id', '=', member.id),
    )
    .orderBy(({ eb }) => eb('status', '=', 'pending'), 'desc')
    .orderBy('request.created_at', 'desc')
    .orderBy('request.id')
    .limit(query.limit)
    .offset(query.offset)
    .execute();
  return rows.map(requestOf);
}

function threadsOf(db: Db, member: Member) {
  return requestsOf(db, member)
    .where('status', '=', 'accepted')
    .select(({ selectFrom }) =>
      selectFrom('messages')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('messages.thread_id', '=', 'request.id')
        .where('messages.read_at', 'is', null)
        .where('messages.sender_id', '!=', member.id)
        .as('unread'),
    );
}

export async function listThreads(
  db: Db,
  member: Member,
  { limit, offset, id }: PageQuery & { id?: string },
): Promise<Thread[]> {
  const rows = await threadsOf(db, member)
    .leftJoin('messages as last', join =>
      join.onRef('last.thread_id', '=', 'request.id').onRef('last.position', '=', 'message_count'),
    )
    .select(['last.sender_id', 'last.sent_at'])
    .select(sql<string>`substr(last.body, 1, ${sql.lit(PREVIEW_LENGTH)})`.as('preview'))
    .$if(id !== undefined, threads => threads.where('request.id', '=', id ?? ''))
    .orderBy('active_at', 'desc')
    .orderBy('request.id')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(row => ({
    ...requestOf(row),
    unread: row.unread ?? 0,
    lastMessage: row.sender_id
      ? { senderId: row.sender_id, body: row.preview, sentAt: timestamp(row.sent_at ?? 0) }
      : undefined,
  }));
}

/** What awaits the member's attention. */
export async function waitingFor(db: Db, member: Member) {
  const incoming = requestsOf(db, member)
    .where('to_id', '=', member.id)
    .where('status', '=', 'pending');
  const counts = await db
    .selectNoFrom([
      db
        .selectFrom(incoming.as('incoming'))
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .as('requests'),
      db
        .selectFrom(threadsOf(db, member).as('threads'))
        .select(({ fn }) => fn.sum('unread').as('count'))
        .as('messages'),
    ])
    .executeTakeFirstOrThrow();
  return { incomingRequests: Number(counts.requests), unreadMessages: Number(counts.messages) };
}
