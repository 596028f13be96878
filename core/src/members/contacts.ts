import * as z from 'zod/mini';
import { Id, LIMITS, PageQuery, paragraphs, Timestamp } from './fields';
import { MemberCard, Profile } from './profile';

export const RequestStatus = z.enum(['pending', 'accepted', 'declined', 'withdrawn']);
export type RequestStatus = z.output<typeof RequestStatus>;

const RequestMessage = paragraphs(LIMITS.requestMessage);
export const RequestInput = z.object({ toUserId: Id, message: z._default(RequestMessage, '') });
export type RequestInput = z.output<typeof RequestInput>;

export const RequestAction = z.enum(
  ['accept', 'decline', 'withdraw'],
  'must be accept, decline or withdraw',
);
export type RequestAction = z.output<typeof RequestAction>;
export const AnswerInput = z.object({ action: RequestAction });

export const ContactRequest = z.object({
  id: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  message: z.string(),
  /** Where two requests crossed, the message of the second. */
  reply: z.string(),
  status: RequestStatus,
  createdAt: Timestamp,
  other: MemberCard,
});
export type ContactRequest = z.output<typeof ContactRequest>;

export const DIRECTIONS = ['incoming', 'outgoing'] as const;
export const Direction = z.enum(DIRECTIONS, 'must be incoming or outgoing');
export type Direction = z.output<typeof Direction>;
export const RequestsQuery = z.extend(PageQuery, { direction: z.optional(Direction) });
export type RequestsQuery = z.output<typeof RequestsQuery>;

/** A member's profile with the pending or accepted request between them and the reader. */
export const ProfileView = z.extend(Profile, { request: z.optional(ContactRequest) });
export type ProfileView = z.output<typeof ProfileView>;
