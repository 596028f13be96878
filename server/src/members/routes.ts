import type { Routes } from '../http/routes';
import { accreditedCaller } from './accounts/guard';
import { accountRoutes } from './accounts/routes';
import { contactRoutes } from './contacts/routes';
import type { Member } from './member';
import { describeApi } from './openapi';
import { profileRoutes } from './profiles/routes';
import { salesRoutes } from './sales/routes';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind the accreditation guard. */
    member: Member;
  }
}

const accreditedRoutes: Routes = async (app, services) => {
  app.decorateRequest('member');
  // Before the body is read, so that no stranger's upload is ever parsed.
  app.addHook('onRequest', async request => {
    request.member = await accreditedCaller(services, request);
  });
  for (const routes of [profileRoutes, contactRoutes, salesRoutes]) {
    await app.register(routes, services);
  }
};

export const memberRoutes: Routes = async (app, services) => {
  await describeApi(app);
  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.header('cache-control', 'no-store');
    // Many clients declare JSON on every call, and Fastify refuses that without a body.
    const hasBody = Number(headers['content-length']) > 0 || headers['transfer-encoding'];
    if (!hasBody) delete headers['content-type'];
  });
  await app.register(accountRoutes, services);
  await app.register(accreditedRoutes, services);
};
