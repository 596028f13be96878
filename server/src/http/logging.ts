import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

const pathOf = (request: { url: string }): string => request.url.split('?', 1)[0] ?? '';

/** Logs from an allow-list: no query string, header or body, and no row that a driver attached. */
export function loggerOptions(level: string, stream?: LogStream) {
  return {
    level,
    stream,
    base: undefined,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, path: pathOf(request) }),
      err: ({ name, code, message, stack = '' }: FastifyError) => ({
        type: name,
        code,
        message,
        stack,
      }),
    },
  };
}

export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const ms = Math.round(reply.elapsedTime);
  request.log.info({ req: request, status: reply.statusCode, ms }, 'request');
  done();
}
