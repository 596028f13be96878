import { createServer, type RequestListener, type Server } from 'node:http';
import { cachedFor } from '@foyer/core/collections';
import { PROGRAMME_PATH, programmeAnswer, type Answer } from '../programme/answers';
import type { LiveProgramme } from '../programme/live';
import { ANY_ORIGIN } from './headers';

// Longer than the minute for which proxies keep a connection, so that they close it first.
const KEEP_ALIVE_MS = 72_000;

/**
 * Every phone asks for the programme after a change. Answering from memory ahead of Fastify's
 * routing, hooks and log takes half the time; all else goes on to `route`.
 */
export function httpServer(
  route: RequestListener,
  programme: LiveProgramme,
  commonHeaders: Record<string, string>,
): Server {
  const headersOf = cachedFor(({ headers }: Answer) =>
    Object.entries({
      ...commonHeaders,
      'access-control-allow-origin': ANY_ORIGIN,
      ...headers,
    }).flat(),
  );
  return createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    const published =
      request.url === PROGRAMME_PATH && request.method === 'GET' && programme.recent();
    if (!published) return route(request, response);
    const answer = programmeAnswer(published, request.headers);
    response.writeHead(answer.status, headersOf(answer)).end(answer.body);
  });
}
