import { setTimeout as sleep } from 'node:timers/promises';
import {
  ForgotPasswordInput,
  SetPasswordInput,
  SignedIn,
  SignInInput,
} from '@foyer/core/members/account';
import type { Routes } from '../../http/routes';
import { createMailer } from '../../mail/mailer';
import { NO_CONTENT } from '../responses';
import { countAttempt, resetLimits } from './attempts';
import { bearerToken } from './guard';
import { mailPasswordLink } from './passwordMail';
import { accountByEmail, setPassword, signIn } from './signIn';
import { endToken } from './tokens';

/** The answer comes after this time whether or not there is mail to send. */
const RESET_ANSWER_MS = 250;

export const accountRoutes: Routes = async (app, services) => {
  const { config, db } = services;
  const mailer = createMailer(config);
  const sending = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => {
    await Promise.all(sending);
    mailer.close();
  });

  async function mailResetLink(email: string): Promise<void> {
    const account = await accountByEmail(db, email);
    const meta = (await app.programme.current())?.meta;
    if (account) await mailPasswordLink(services, mailer, 'reset', account, meta);
  }

  app.post(
    '/auth/sign-in',
    {
      schema: { summary: 'Sign in', security: [], body: SignInInput, response: { 200: SignedIn } },
    },
    async ({ body, ip }) => ({ token: await signIn(services, body, ip) }),
  );

  app.post(
    '/auth/forgot-password',
    {
      schema: {
        summary: 'Mail a link for a new password, if the address has an account',
        security: [],
        body: ForgotPasswordInput,
        response: NO_CONTENT,
      },
    },
    async ({ body, ip, log }, reply) => {
      await countAttempt(services, resetLimits(body.email, ip));
      const answerTime = sleep(RESET_ANSWER_MS);
      const mail = mailResetLink(body.email)
        .catch(err => log.error({ err }, 'cannot send a password link'))
        .finally(() => sending.delete(mail));
      sending.add(mail);
      await answerTime;
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/set-password',
    {
      schema: {
        summary: 'Set the password with the token of a mailed link, and sign in',
        security: [],
        body: SetPasswordInput,
        response: { 200: SignedIn },
      },
    },
    async ({ body, ip }) => ({ token: await setPassword(services, body, ip) }),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this sign-in', response: NO_CONTENT } },
    async (request, reply) => {
      await endToken(db, bearerToken(request));
      return reply.code(204).send();
    },
  );
};
