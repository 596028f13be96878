import { REFUSALS, type RefusalCode } from '@foyer/core/members/refusals';
import { ApiError } from '../http/errors';

export function refuse(code: RefusalCode, headers?: Record<string, string>): never {
  const [status, message] = REFUSALS[code];
  throw new ApiError(status, code, message, headers);
}

export function retryAfter(milliseconds: number): Record<string, string> {
  return { 'retry-after': String(Math.ceil(milliseconds / 1000)) };
}
