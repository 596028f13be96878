import { Email } from '@foyer/core/members/fields';
import { Company, DisplayName } from '@foyer/core/members/profile';
import type { CommandContext } from '../../cli/context';
import { currentMeta } from '../../programme/store';
import { Refusal, refuseIfAny } from '../../refusal';
import { choice } from '../../tables/cells';
import { optional, readTable, required } from '../../tables/table';
import { checkedBy, refuseUnpublished } from '../editorInput';
import { accredit, accreditationsOf, markAccreditation, type Person } from './accreditations';
import { invite } from './invitations';

const COLUMNS = {
  email: required(checkedBy(Email), 'email address', 'E-Mail-Adresse', 'mail'),
  name: required(checkedBy(DisplayName), 'full name', 'displayName'),
  company: optional(checkedBy(Company), 'Firma', 'Unternehmen', 'organisation'),
  type: required(
    choice({ industry: ['Branche', 'Fachbesucher', 'Industrie'], press: ['Presse'] }),
    'Typ',
    'Art',
    'accreditation type',
  ),
};

async function readPeople(context: CommandContext, file: string): Promise<Person[]> {
  const { rows, problems, notes, locate } = await readTable(file, COLUMNS);
  const byEmail = new Map<string, { number: number; person: Person }>();
  for (const { number, values } of rows) {
    const person = { ...values, company: values.company ?? '' };
    const first = byEmail.get(person.email);
    if (!first) byEmail.set(person.email, { number, person });
    else if (JSON.stringify(first.person) !== JSON.stringify(person)) {
      problems.push(
        `${locate(number, 'email')}: ${person.email} is also in row ${first.number}, with other details; keep one`,
      );
    }
  }
  notes.forEach(context.warn);
  refuseIfAny(problems);
  if (rows.length === 0) throw new Refusal(`${file} lists nobody. Nothing was changed.`);
  return [...byEmail.values()].map(entry => entry.person);
}

export async function accreditFrom(context: CommandContext, file: string, reinstate: boolean) {
  const people = await readPeople(context, file);
  const { db, now } = await context.services();
  const meta = (await currentMeta(db)) ?? refuseUnpublished();
  const { added, changed, unchanged, revoked } = await accredit(db, meta.edition, people, {
    now: now(),
    reinstate,
  });
  context.print(
    `Edition ${meta.edition}: ${added.length} accredited, ${changed.length} changed, ${unchanged.length} unchanged.`,
  );
  for (const { email } of revoked) {
    context.warn(`${email} was revoked and stays so; --reinstate accredits them again.`);
  }
  await invite(context, meta, new Set(people.map(person => person.email)));
}

export async function revoke(context: CommandContext, address: string): Promise<void> {
  const { db, now } = await context.services();
  const { edition } = (await currentMeta(db)) ?? refuseUnpublished();
  const email = Email.safeParse(address).data ?? address;
  const person = await accreditationsOf(db, edition).where('email', '=', email).executeTakeFirst();
  if (!person) throw new Refusal(`${email} is not accredited for ${edition}.`);
  await markAccreditation(db, edition, person.id, { revoked_at: person.revoked_at ?? now() });
  context.print(`${person.name} (${email}) is no longer accredited for ${edition}.`);
}
