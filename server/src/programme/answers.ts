import type { IncomingHttpHeaders } from 'node:http';
import { cachedFor } from '@foyer/core/collections';
import { REVALIDATE } from '../http/caching';
import type { PublishedProgramme } from './live';

export const PROGRAMME_PATH = '/programme';

export interface Answer {
  status: number;
  headers: Record<string, string>;
  body?: Buffer;
}

const accepting = (encoding: string) =>
  new RegExp(`\\b${encoding}\\b(?!\\s*;\\s*q=0(?:\\.0*)?\\s*(?:,|$))`, 'i');
const BROTLI = accepting('br');
const GZIP = accepting('gzip');

const answersOf = cachedFor((programme: PublishedProgramme) => {
  const tag = `"${programme.meta.version}"`;
  const headers = { etag: `W/${tag}`, 'cache-control': REVALIDATE, vary: 'accept-encoding' };
  const whole = (body: Buffer, encoding?: string): Answer => ({
    status: 200,
    body,
    headers: {
      ...headers,
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(body.length),
      ...(encoding && { 'content-encoding': encoding }),
    },
  });
  return {
    tag,
    unchanged: { status: 304, headers },
    brotli: whole(programme.brotli, 'br'),
    gzip: whole(programme.gzip, 'gzip'),
    plain: whole(programme.json),
  };
});

/** One of the few answers that a programme has, each made once. */
export function programmeAnswer(programme: PublishedProgramme, asked: IncomingHttpHeaders): Answer {
  const { tag, unchanged, brotli, gzip, plain } = answersOf(programme);
  if (asked['if-none-match']?.includes(tag)) return unchanged;
  const accepted = asked['accept-encoding'] ?? '';
  return BROTLI.test(accepted) ? brotli : GZIP.test(accepted) ? gzip : plain;
}
