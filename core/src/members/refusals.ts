import { LIMITS } from './fields';

/** Every `code` with which the members' API refuses a call, with its status and message. */
export const REFUSALS = {
  invalid_link: [400, 'This link has expired or was already used.'],
  invalid_photo: [400, 'The photo must be a JPEG, PNG or WebP image of at most 60 megapixels.'],
  own_profile: [400, 'You cannot send a request to yourself.'],
  wrong_credentials: [401, 'The email address or the password is wrong.'],
  signed_out: [401, 'Please sign in.'],
  not_accredited: [403, 'Your account is not accredited for this year.'],
  blocked: [403, 'This contact was declined.'],
  not_contacts: [403, 'Messages need an accepted contact request.'],
  wrong_side: [403, 'Only the other side of this request can do that.'],
  not_found: [404, 'There is no such record, or it is not visible to you.'],
  already_requested: [409, 'Your request to this member is still pending.'],
  already_contacts: [409, 'You are already in contact with this member.'],
  already_answered: [409, 'This request is no longer pending.'],
  daily_limit: [429, `You can send ${LIMITS.requestsPerDay} contact requests a day.`],
  too_many_attempts: [429, 'Too many attempts. Please try again later.'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;
