import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';

export const programmeRoutes: Routes = async app => {
  app.get('/programme/meta', async (_request, reply) => {
    const programme = await app.programme.current();
    if (!programme) throw new ApiError(404, 'noProgramme', 'No programme is published yet.');
    reply.header('cache-control', 'no-cache');
    return programme.meta;
  });
};
