import type { ProgrammeMeta } from '@foyer/core/feed/schema';
import { SET_PASSWORD_PATH } from '@foyer/core/members/account';
import { DAY, MINUTE } from '@foyer/core/time/clock';
import type { Mail, Mailer } from '../../mail/mailer';
import type { Services } from '../../services';
import { issueToken, LIFETIMES } from './tokens';

type Occasion = 'invitation' | 'reset';

const days = LIFETIMES.invitation / DAY;
const minutes = LIFETIMES.reset / MINUTE;

const TEXTS: Record<Occasion, { subject: string; de: string; en: string }> = {
  invitation: {
    subject: 'Ihre Akkreditierung / Your accreditation',
    de: `Sie sind akkreditiert. Legen Sie mit dem Link unten Ihr Passwort für den Mitgliederbereich fest. Er gilt einmal und ${days} Tage lang. Ein Passwort aus einem früheren Jahr gilt weiterhin.`,
    en: `You are accredited. Use the link below to set your password for the members' area. It works once, within ${days} days. A password from an earlier year still works.`,
  },
  reset: {
    subject: 'Neues Passwort / New password',
    de: `Legen Sie mit dem Link unten ein neues Passwort für den Mitgliederbereich fest. Er gilt einmal und ${minutes} Minuten lang. Wenn Sie ihn nicht angefordert haben, müssen Sie nichts tun.`,
    en: `Use the link below to set a new password for the members' area. It works once, within ${minutes} minutes. If you did not ask for it, there is nothing to do.`,
  },
};

function compose(occasion: Occasion, link: string, meta?: ProgrammeMeta): Omit<Mail, 'to'> {
  const festival = meta?.festivalName ?? 'Festival';
  const { subject, de, en } = TEXTS[occasion];
  return {
    subject: `${festival}: ${subject}`,
    text: `${[festival, de, en, link].join('\n\n')}\n`,
  };
}

/** One mail in both languages, since an accreditation does not say which one its holder reads. */
export async function mailPasswordLink(
  { config, db, now }: Services,
  mailer: Mailer,
  occasion: Occasion,
  account: { id: string; email: string },
  meta?: ProgrammeMeta,
): Promise<void> {
  const token = await issueToken(db, account.id, occasion, now());
  const link = `${config.publicUrl}${SET_PASSWORD_PATH}?token=${token}`;
  await mailer.send({ to: account.email, ...compose(occasion, link, meta) });
}
