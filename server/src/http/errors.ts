import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Thrown in a route or hook, it is answered as `{code, message}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, headers } = asApiError(error);
  if (statusCode === 500) request.log.error({ err: error }, 'request failed');
  // As text, so that no route's response schema or half-set headers apply to it.
  return reply
    .code(statusCode)
    .removeHeader('content-encoding')
    .headers({ ...headers, 'cache-control': 'no-store' })
    .type('application/json; charset=utf-8')
    .send(JSON.stringify({ code, message }));
}

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status < 400 || status >= 500) {
    return new ApiError(500, 'internal', 'Something went wrong on the server.');
  }
  const code = status === 413 ? 'tooLarge' : status === 404 ? 'notFound' : 'invalid';
  const explainsItself = error.validation || error.code?.startsWith('FST_ERR_CTP');
  return new ApiError(status, code, explainsItself ? error.message : `${STATUS_CODES[status]}.`);
}
