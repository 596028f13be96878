import type { MemberCard, Profile } from '@foyer/core/members/profile';
import { expressionBuilder, type Expression, type InferResult } from 'kysely';
import type { Database, Db } from '../../db/schema';
import { timestamp, type Member } from '../member';

/** Everyone who is accredited for the edition, with a saved profile or without. */
export function accreditedMembers(db: Db, edition: number) {
  return db
    .selectFrom('accreditations')
    .leftJoin('profiles', 'profiles.account_id', 'accreditations.account_id')
    .leftJoin('photos', 'photos.account_id', 'accreditations.account_id')
    .where('edition', '=', edition)
    .where('revoked_at', 'is', null)
    .select(({ fn }) => [
      'accreditations.account_id',
      fn.coalesce('display_name', 'accreditations.name').as('display_name'),
      fn.coalesce('profiles.company', 'accreditations.company').as('company'),
      'visible',
      'photos.version as photo',
    ]);
}

export function fullProfiles(db: Db, edition: number) {
  return accreditedMembers(db, edition).select([
    'role',
    'bio',
    'categories',
    'phone',
    'type',
    'edition',
    'updated_at',
    'invited_at',
  ]);
}

/** True unless one of the two has declined the other. */
export function notBlocked(member: Member, otherId: Expression<string>) {
  const { and, selectFrom, eb } = expressionBuilder<Database>();
  const blocks = selectFrom('blocks');
  return and([
    eb(otherId, 'not in', blocks.select('blocked_id').where('blocker_id', '=', member.id)),
    eb(otherId, 'not in', blocks.select('blocker_id').where('blocked_id', '=', member.id)),
  ]);
}

type CardRow = InferResult<ReturnType<typeof accreditedMembers>>[number];
type ProfileRow = InferResult<ReturnType<typeof fullProfiles>>[number];

export function cardOf(row: CardRow, showsPhoto = row.visible === 1): MemberCard {
  return {
    userId: row.account_id,
    displayName: row.display_name,
    company: row.company,
    visible: row.visible === 1,
    photoUrl:
      showsPhoto && row.photo ? `/profiles/${row.account_id}/photo?v=${row.photo}` : undefined,
  };
}

/** For a reader who may see this profile. */
export function profileOf(row: ProfileRow, { withPhone }: { withPhone: boolean }): Profile {
  return {
    ...cardOf(row, true),
    role: row.role ?? '',
    bio: row.bio ?? '',
    categories: JSON.parse(row.categories ?? '[]'),
    phone: (withPhone && row.phone) || undefined,
    accreditationType: row.type,
    edition: row.edition,
    updatedAt: timestamp(row.updated_at ?? row.invited_at ?? 0),
  };
}
