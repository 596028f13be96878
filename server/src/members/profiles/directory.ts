import type { DirectoryQuery, Profile } from '@foyer/core/members/profile';
import { fold } from '@foyer/core/text/fold';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import type { Member } from '../member';
import { fullProfiles, notBlocked, profileOf } from './queries';
import { candidatesFor } from './searchIndex';

const wordsOf = (text: string): string[] => [...new Set(fold(text).split(' '))].filter(Boolean);

function contains(column: 'search_text' | 'company_key' | 'categories', text: string) {
  const pattern = `%${text.replace(/[!%_]/g, '!$&')}%`;
  return sql<boolean>`${sql.ref(column)} like ${pattern} escape '!'`;
}

/** Other members' visible profiles, by name. Phone numbers are never part of a list. */
export async function searchDirectory(
  db: Db,
  member: Member,
  { q, company, category, limit, offset }: DirectoryQuery,
): Promise<Profile[]> {
  const words = wordsOf(q);
  const candidates = await candidatesFor(db, [...words, ...wordsOf(company)]);
  if (candidates?.length === 0) return [];

  let query = fullProfiles(db, member.edition)
    .where('visible', '=', 1)
    .where('profiles.account_id', '!=', member.id)
    .where(({ ref }) => notBlocked(member, ref('accreditations.account_id')));
  if (candidates) query = query.where('profiles.account_id', 'in', candidates);
  for (const word of words) query = query.where(contains('search_text', word));
  if (company) query = query.where(contains('company_key', fold(company)));
  if (category) query = query.where(contains('categories', JSON.stringify(category)));

  const rows = await query
    .orderBy('sort_key')
    .orderBy('profiles.account_id')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(row => profileOf(row, { withPhone: false }));
}
