import { CATEGORIES, type Profile, type ProfileInput } from '@foyer/core/members/profile';
import { fold } from '@foyer/core/text/fold';
import type { Db } from '../../db/schema';
import { withAccountsLocked, type Member, type Store } from '../member';
import { refuse } from '../refuse';
import type { MemberTables } from '../tables';
import { fullProfiles, notBlocked, profileOf } from './queries';
import { indexProfile } from './searchIndex';

/** Refuses alike whether the profile is hidden, blocked or not there at all. */
export async function profileSeenBy(db: Db, member: Member, accountId: string) {
  const row = await fullProfiles(db, member.edition)
    .where('accreditations.account_id', '=', accountId)
    .$if(accountId !== member.id, query =>
      query.where('visible', '=', 1).where(({ val }) => notBlocked(member, val(accountId))),
    )
    .executeTakeFirst();
  return row ?? refuse('notFound');
}

/** Until it is first saved, a profile is hidden and holds what the accreditation says. */
export async function ownProfile(db: Db, member: Member): Promise<Profile> {
  return profileOf(await profileSeenBy(db, member, member.id), { withPhone: true });
}

export function profileRow(
  accountId: string,
  input: ProfileInput,
  now: number,
): MemberTables['profiles'] {
  return {
    account_id: accountId,
    display_name: input.displayName,
    company: input.company,
    role: input.role,
    bio: input.bio,
    categories: JSON.stringify(CATEGORIES.filter(name => input.categories.includes(name))),
    visible: input.visible ? 1 : 0,
    phone: input.phone ?? '',
    updated_at: now,
    sort_key: fold(input.displayName),
    company_key: fold(input.company),
    search_text: fold(`${input.displayName} ${input.company} ${input.role}`),
  };
}

export function saveProfile({ db, now }: Store, member: Member, input: ProfileInput) {
  const row = profileRow(member.id, input, now());
  return withAccountsLocked(db, [member.id], async transaction => {
    await transaction
      .insertInto('profiles')
      .values(row)
      .onConflict(conflict => conflict.column('account_id').doUpdateSet(row))
      .execute();
    await indexProfile(transaction, member.id, input.visible ? row.search_text : '');
  });
}

/** The search terms go with the profile, and the messages with their requests. */
export function deleteProfile(db: Db, { id }: Member): Promise<void> {
  return withAccountsLocked(db, [id], async transaction => {
    await transaction
      .deleteFrom('contact_requests')
      .where(({ eb }) => eb('from_id', '=', id).or('to_id', '=', id))
      .execute();
    await transaction.deleteFrom('photos').where('account_id', '=', id).execute();
    await transaction.deleteFrom('profiles').where('account_id', '=', id).execute();
  });
}
