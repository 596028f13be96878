import { randomUUID } from 'node:crypto';
import type { Message, MessageInput, MessagesQuery } from '@foyer/core/members/messages';
import type { Db } from '../../db/schema';
import { timestamp, withAccountsLocked, type Member, type Store } from '../member';
import { refuse } from '../refuse';
import type { MemberTables } from '../tables';
import { requestRow, type RequestRow } from './lists';

function messageOf(row: MemberTables['messages']): Message {
  return {
    id: row.id,
    threadId: row.thread_id,
    senderId: row.sender_id,
    body: row.body,
    sentAt: timestamp(row.sent_at),
    readAt: row.read_at === null ? undefined : timestamp(row.read_at),
    position: row.position,
  };
}

export async function acceptedThread(db: Db, member: Member, id: string): Promise<RequestRow> {
  const row = await requestRow(db, member, id);
  if (row.status !== 'accepted') refuse(row.status === 'declined' ? 'blocked' : 'notContacts');
  return row;
}

/** Oldest first: the page that follows `after`, or else the newest one, short of `before`. */
export async function listMessages(
  db: Db,
  member: Member,
  threadId: string,
  { limit, before, after }: MessagesQuery,
): Promise<Message[]> {
  const thread = await acceptedThread(db, member, threadId);
  const last = Math.min(thread.message_count, (before ?? Infinity) - 1);
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('thread_id', '=', threadId)
    .where('position', '>', after ?? last - limit)
    .where('position', '<=', last)
    .orderBy('position')
    .limit(limit)
    .execute();
  return rows.map(messageOf);
}

export async function sendMessage(
  { db, now }: Store,
  member: Member,
  threadId: string,
  { body, clientId }: MessageInput,
): Promise<Message> {
  const otherId = (await acceptedThread(db, member, threadId)).account_id;
  return withAccountsLocked(db, [member.id, otherId], async transaction => {
    const thread = await acceptedThread(transaction, member, threadId);
    const earlier =
      clientId &&
      (await transaction
        .selectFrom('messages')
        .selectAll()
        .where('client_id', '=', clientId)
        .where('thread_id', '=', threadId)
        .where('sender_id', '=', member.id)
        .executeTakeFirst());
    if (earlier) return messageOf(earlier);

    const row = {
      thread_id: threadId,
      position: thread.message_count + 1,
      id: randomUUID(),
      client_id: clientId ?? null,
      sender_id: member.id,
      body,
      sent_at: now(),
      read_at: null,
    };
    await transaction.insertInto('messages').values(row).execute();
    await transaction
      .updateTable('contact_requests')
      .set({ message_count: row.position, active_at: row.sent_at })
      .where('id', '=', threadId)
      .execute();
    return messageOf(row);
  });
}

/** Up to a position, so that a message which arrived unseen meanwhile stays unread. */
export async function markRead({ db, now }: Store, member: Member, threadId: string, upTo: number) {
  await acceptedThread(db, member, threadId);
  await db
    .updateTable('messages')
    .set({ read_at: now() })
    .where('thread_id', '=', threadId)
    .where('read_at', 'is', null)
    .where('sender_id', '!=', member.id)
    .where('position', '<=', upTo)
    .execute();
}
