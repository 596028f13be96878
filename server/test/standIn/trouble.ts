import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '../../src/http/errors';

/** Makes the API misbehave as `read()` says. The web build's files are always served. */
export function addTrouble(app, read) {
  const troubleFor = request => {
    const { mode, path = '/', method = request.method, ...details } = read();
    const isApi = request.routeOptions.url !== '/*' && request.method !== 'OPTIONS';
    return isApi && request.url.startsWith(path) && request.method === method
      ? { mode, ...details }
      : {};
  };

  app.addHook('onRequest', async (request, reply) => {
    const { mode, delayMs = 20_000, status = 403, code = 'refused' } = troubleFor(request);
    if (mode === 'fail') throw new ApiError(500, 'internal', 'The stand-in is set to fail.');
    if (mode === 'refuse') throw new ApiError(status, code, 'The stand-in is set to refuse.');
    if (mode === 'slow') await sleep(delayMs);
    if (mode === 'offline') reply.hijack().raw.destroy();
  });
  app.addHook('onSend', async (request, reply) => {
    if (troubleFor(request).mode === 'loseAnswer') reply.raw.destroy();
  });
}
