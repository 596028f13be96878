import type { ProgrammeMeta } from '@foyer/core/feed/schema';
import type { CommandContext } from '../../cli/context';
import {
  createMailer,
  isRejectedRecipient,
  leavesThisMachine,
  SMTP_CONNECTIONS,
} from '../../mail/mailer';
import { causeOf, counted, Refusal } from '../../refusal';
import { inBatches } from '../../db/batches';
import { accreditationsOf, markAccreditation } from './accreditations';
import { mailPasswordLink } from './passwordMail';

/** Invites those of these people who have had no invitation yet, so a failure can be repeated. */
export async function invite(context: CommandContext, meta: ProgrammeMeta, emails: Set<string>) {
  const services = await context.services();
  const { config, db, now } = services;
  const uninvited = await accreditationsOf(db, meta.edition)
    .where('invited_at', 'is', null)
    .where('revoked_at', 'is', null)
    .execute();
  const waiting = uninvited.filter(account => emails.has(account.email));
  if (waiting.length === 0) return;

  if (!config.publicUrlIsSet && leavesThisMachine(config)) {
    throw new Refusal(
      `No invitation was sent, because its link would lead to ${config.publicUrl}. Set PUBLIC_URL and run this again.`,
    );
  }
  const mailer = createMailer(config);
  let sent = 0;
  let serverFailed = false;
  async function inviteOne(account: { id: string; email: string }): Promise<void> {
    try {
      await mailPasswordLink(services, mailer, 'invitation', account, meta);
      await markAccreditation(db, meta.edition, account.id, { invited_at: now() });
      context.progress('Invitations', ++sent, waiting.length);
    } catch (error) {
      context.warn(`Cannot invite ${account.email}: ${causeOf(error)}`);
      serverFailed ||= !isRejectedRecipient(error);
    }
  }
  for (const batch of inBatches(waiting, SMTP_CONNECTIONS)) {
    if (!serverFailed) await Promise.all(batch.map(inviteOne));
  }
  mailer.close();

  if (sent > 0) {
    context.print(`${counted(sent, 'invitation')} ${mailer.destination}.`);
    context.print(`The links lead to ${config.publicUrl}.`);
  }
  if (sent < waiting.length) {
    throw new Refusal(
      `${counted(waiting.length - sent, 'invitation')} not sent. The accreditations are saved; run the same command again to send only what is missing.`,
    );
  }
}
