import { REFUSALS, type RefusalCode } from '@foyer/core/members/refusals';
import { isAxiosError, type AxiosRequestConfig } from 'axios';

import { api } from '../api';

export type Problem = RefusalCode | 'connection' | 'tooLarge' | 'server';

export type Call = Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'headers' | 'responseType' | 'signal'
> & { url: string };

/** Axios's own errors hold the token and the request's body, so none of them gets past here. */
export type Answer<Data> = { data: Data; error?: undefined } | { data?: undefined; error: Problem };

const isRefusal = (code: unknown): code is RefusalCode =>
  typeof code === 'string' && Object.keys(REFUSALS).includes(code);

function problemOf(error: unknown, { url }: Call): Problem {
  const response = isAxiosError<{ code?: unknown } | null>(error) ? error.response : undefined;
  if (!response) return 'connection';
  if (isRefusal(response.data?.code)) return response.data.code;
  const byStatus: Record<number, Problem> = {
    401: url === '/auth/sign-in' ? 'wrongCredentials' : 'signedOut',
    403: 'notAccredited',
    404: 'notFound',
    413: 'tooLarge',
    429: url === '/requests' ? 'dailyLimit' : 'tooManyAttempts',
  };
  return byStatus[response.status] ?? 'server';
}

export async function callServer<Data>(call: Call, token?: string): Promise<Answer<Data>> {
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};
  try {
    const { data, headers } = await api.request<Data>({
      ...call,
      headers: { ...call.headers, ...authorization },
    });
    // A hotel's sign-in page also answers with 200.
    return String(headers['content-type']).includes('html') ? { error: 'connection' } : { data };
  } catch (error) {
    return { error: problemOf(error, call) };
  }
}
