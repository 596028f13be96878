import * as z from 'zod/mini';
import { AccreditationType } from './account';
import { LIMITS, line, PageQuery, paragraphs, SearchText, Timestamp } from './fields';

export const CATEGORIES = [
  'producer',
  'sales',
  'distributor',
  'press',
  'festival',
  'other',
] as const;
export const Category = z.enum(CATEGORIES, `must be one of ${CATEGORIES.join(', ')}`);
export type Category = z.output<typeof Category>;

export const DisplayName = line(LIMITS.displayName, LIMITS.displayNameMin);
export const Company = line(LIMITS.company);

export const ProfileInput = z.object({
  displayName: DisplayName,
  company: z._default(Company, ''),
  role: z._default(line(LIMITS.role), ''),
  bio: z._default(paragraphs(LIMITS.bio), ''),
  categories: z._default(z.array(Category, 'must be a list'), []),
  visible: z._default(z.boolean('must be true or false'), false),
  phone: z.nullish(line(LIMITS.phone)),
});
export type ProfileInput = z.output<typeof ProfileInput>;

/** All that a request or a thread tells about the other side. */
export const MemberCard = z.object({
  userId: z.string(),
  displayName: z.string(),
  company: z.string(),
  /** False while the profile is hidden: there is then neither a photo nor a profile to open. */
  visible: z.boolean(),
  photoUrl: z.optional(z.string()),
});
export type MemberCard = z.output<typeof MemberCard>;

export const Profile = z.extend(MemberCard, {
  role: z.string(),
  bio: z.string(),
  categories: z.array(Category),
  phone: z.optional(z.string()),
  accreditationType: AccreditationType,
  edition: z.int(),
  updatedAt: Timestamp,
});
export type Profile = z.output<typeof Profile>;

export const DirectoryQuery = z.extend(PageQuery, {
  q: SearchText,
  company: SearchText,
  category: z._default(z.union([Category, z.literal('')], 'must be a category'), ''),
});
export type DirectoryQuery = z.output<typeof DirectoryQuery>;
