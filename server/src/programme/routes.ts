import { REVALIDATE } from '../http/caching';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { PROGRAMME_PATH, programmeAnswer } from './answers';

export const programmeRoutes: Routes = async app => {
  async function published() {
    const programme = await app.programme.current();
    if (!programme) throw new ApiError(404, 'noProgramme', 'No programme is published yet.');
    return programme;
  }

  app.get(`${PROGRAMME_PATH}/meta`, async (_request, reply) => {
    const { meta } = await published();
    reply.header('cache-control', REVALIDATE);
    return meta;
  });

  // Most of these requests are answered before they get here: see http/server.ts.
  app.get(PROGRAMME_PATH, async (request, reply) => {
    const { status, headers, body } = programmeAnswer(await published(), request.headers);
    return reply.code(status).headers(headers).send(body);
  });
};
