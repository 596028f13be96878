import type { FastifyRequest } from 'fastify';
import type { Services } from '../../services';
import type { Member } from '../member';
import { refuse } from '../refuse';
import { validToken } from './tokens';

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? refuse('signedOut');
}

/** Asks the database every time, so that a revocation holds from the next request on. */
export async function accreditedCaller(
  { db, now }: Services,
  request: FastifyRequest,
): Promise<Member> {
  const token = bearerToken(request);
  const edition = (await request.server.programme.current())?.meta.edition ?? 0;
  const caller = await validToken(db, token, 'signIn', now())
    .leftJoin('accreditations', join =>
      join
        .onRef('accreditations.account_id', '=', 'tokens.account_id')
        .on('edition', '=', edition)
        .on('revoked_at', 'is', null),
    )
    .select('edition')
    .executeTakeFirst();
  if (!caller) refuse('signedOut');
  if (caller.edition === null) refuse('notAccredited');
  return { id: caller.account_id, edition };
}
