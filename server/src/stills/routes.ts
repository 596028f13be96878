import * as z from 'zod/mini';
import { IMMUTABLE } from '../http/caching';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { STILLS_PATH } from './sizes';
import { readStill } from './store';

export const stillRoutes: Routes = async (app, { db }) => {
  const schema = { params: z.object({ name: z.string() }) };
  app.get(`${STILLS_PATH}:name`, { schema }, async ({ params: { name } }, reply) => {
    const format = /^[\w-]+\.(\w+)$/.exec(name)?.[1];
    const bytes = format && (await readStill(db, name));
    if (!bytes) throw new ApiError(404, 'notFound', 'There is no such still.');
    return reply.type(`image/${format}`).header('cache-control', IMMUTABLE).send(bytes);
  });
};
