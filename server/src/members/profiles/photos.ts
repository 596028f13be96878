import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/schema';
import type { Member } from '../member';
import { refuse } from '../refuse';
import { profileSeenBy } from './profiles';

const SIDE = 320;
const MAX_PIXELS = 60_000_000;
const FORMATS = ['jpeg', 'png', 'webp'];

/** An upright, square JPEG. sharp writes no metadata unless asked to. */
async function portraitFrom(upload: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true });
    if (!FORMATS.includes((await image.metadata()).format)) refuse('invalidPhoto');
    return await image.resize(SIDE, SIDE).flatten({ background: '#fff' }).jpeg().toBuffer();
  } catch {
    refuse('invalidPhoto');
  }
}

export async function savePhoto(db: Db, member: Member, upload: Buffer): Promise<void> {
  const photo = { version: randomUUID().slice(0, 8), bytes: await portraitFrom(upload) };
  await db
    .insertInto('photos')
    .values({ account_id: member.id, ...photo })
    .onConflict(conflict => conflict.column('account_id').doUpdateSet(photo))
    .execute();
}

export async function removePhoto(db: Db, member: Member): Promise<void> {
  await db.deleteFrom('photos').where('account_id', '=', member.id).execute();
}

export async function photoSeenBy(db: Db, member: Member, accountId: string): Promise<Buffer> {
  await profileSeenBy(db, member, accountId);
  const photo = await db
    .selectFrom('photos')
    .select('bytes')
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  return photo?.bytes ?? refuse('notFound');
}
