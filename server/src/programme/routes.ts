import { REVALIDATE } from '../http/caching';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';

const accepting = (encoding: string) =>
  new RegExp(`\\b${encoding}\\b(?!\\s*;\\s*q=0(?:\\.0*)?\\s*(?:,|$))`, 'i');
const BROTLI = accepting('br');
const GZIP = accepting('gzip');

export const programmeRoutes: Routes = async app => {
  async function published() {
    const programme = await app.programme.current();
    if (!programme) throw new ApiError(404, 'noProgramme', 'No programme is published yet.');
    return programme;
  }

  app.get('/programme/meta', async (_request, reply) => {
    const { meta } = await published();
    reply.header('cache-control', REVALIDATE);
    return meta;
  });

  app.get('/programme', async ({ headers }, reply) => {
    const programme = await published();
    reply.headers({ etag: programme.etag, 'cache-control': REVALIDATE, vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(`"${programme.meta.version}"`)) {
      return reply.code(304).send();
    }
    reply.type('application/json; charset=utf-8');
    const accepted = headers['accept-encoding'] ?? '';
    if (BROTLI.test(accepted)) return reply.header('content-encoding', 'br').send(programme.brotli);
    if (GZIP.test(accepted)) return reply.header('content-encoding', 'gzip').send(programme.gzip);
    return reply.send(programme.json);
  });
};
