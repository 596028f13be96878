import { currentMeta } from '../programme/store';
import { ApiError } from './errors';
import type { Routes } from './routes';

export const healthRoutes: Routes = async (app, { db }) => {
  app.get('/health', async (request, reply) => {
    const meta = await currentMeta(db).catch(err => {
      request.log.error({ err }, 'the database does not answer');
      throw new ApiError(503, 'unavailable', 'The database does not answer.');
    });
    reply.header('cache-control', 'no-store');
    return { status: 'ok', programme: meta?.version ?? null };
  });
};
