import * as z from 'zod/mini';
import { LIMITS } from './fields';

/** Every `code` with which the members' API refuses a call, with its status and message. */
export const REFUSALS = {
  invalidLink: [400, 'This link has expired or was already used.'],
  invalidPhoto: [400, 'The photo must be a JPEG, PNG or WebP image of at most 60 megapixels.'],
  ownProfile: [400, 'You cannot send a request to yourself.'],
  wrongCredentials: [401, 'The email address or the password is wrong.'],
  signedOut: [401, 'Please sign in.'],
  notAccredited: [403, 'Your account is not accredited for this year.'],
  blocked: [403, 'This contact was declined.'],
  notContacts: [403, 'Messages need an accepted contact request.'],
  wrongSide: [403, 'Only the other side of this request can do that.'],
  notFound: [404, 'There is no such record, or it is not visible to you.'],
  alreadyRequested: [409, 'Your request to this member is still pending.'],
  alreadyContacts: [409, 'You are already in contact with this member.'],
  alreadyAnswered: [409, 'This request is no longer pending.'],
  dailyLimit: [429, `You can send ${LIMITS.requestsPerDay} contact requests a day.`],
  tooManyAttempts: [429, 'Too many attempts. Please try again later.'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export const ApiRefusal = z.object({ code: z.string(), message: z.string() });
