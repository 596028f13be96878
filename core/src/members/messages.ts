import * as z from 'zod/mini';
import { ContactRequest } from './contacts';
import { LIMITS, line, PageQuery, paragraphs, Timestamp, wholeNumber } from './fields';

export const MessageInput = z.object({
  body: paragraphs(LIMITS.message, 1),
  /** Chosen by the sender. Sending the same one again returns the first message. */
  clientId: z.optional(line(64, 1)),
});
export type MessageInput = z.output<typeof MessageInput>;

export const Message = z.object({
  id: z.string(),
  threadId: z.string(),
  senderId: z.string(),
  body: z.string(),
  sentAt: Timestamp,
  readAt: z.optional(Timestamp),
  /** Counts a thread's messages from 1, without gaps. */
  position: z.int(),
});
export type Message = z.output<typeof Message>;

export const MessagesQuery = z.object({
  limit: PageQuery.shape.limit,
  before: z.optional(wholeNumber(1)),
  after: z.optional(wholeNumber(0)),
});
export type MessagesQuery = z.output<typeof MessagesQuery>;

export const ReadInput = z.object({ upTo: wholeNumber(0) });

/** An accepted request, with the state of its conversation. */
export const Thread = z.extend(ContactRequest, {
  lastMessage: z.optional(z.pick(Message, { senderId: true, body: true, sentAt: true })),
  unread: z.int(),
});
export type Thread = z.output<typeof Thread>;
