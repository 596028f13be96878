import * as z from 'zod/mini';
import { between, Email, LIMITS, text } from './fields';

const ACCREDITATION_TYPES = ['industry', 'press'] as const;
export const AccreditationType = z.enum(ACCREDITATION_TYPES, 'must be industry or press');
export type AccreditationType = z.output<typeof AccreditationType>;

export const SignInInput = z.object({
  email: Email,
  password: text().check(...between(1, LIMITS.password)),
});
export type SignInInput = z.input<typeof SignInInput>;

export const ForgotPasswordInput = z.object({ email: Email });
export type ForgotPasswordInput = z.input<typeof ForgotPasswordInput>;

const NewPassword = text().check(...between(LIMITS.passwordMin, LIMITS.password));
export const SetPasswordInput = z.object({ token: text(), password: NewPassword });
export type SetPasswordInput = z.input<typeof SetPasswordInput>;

export const SignedIn = z.object({ token: z.string() });
export type SignedIn = z.output<typeof SignedIn>;

export const Me = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  company: z.string(),
  photoUrl: z.optional(z.string()),
  accreditationType: AccreditationType,
  edition: z.int(),
  incomingRequests: z.int(),
  unreadMessages: z.int(),
});
export type Me = z.output<typeof Me>;

export const SET_PASSWORD_PATH = '/members/set-password';
