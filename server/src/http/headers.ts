import type { Config } from '../config';

/** Any origin may call: sign-ins travel as bearer tokens, which no browser adds by itself. */
export const ANY_ORIGIN = '*';

/** For every answer. The web routes add a content security policy that fits their page. */
export function securityHeaders({ publicUrl }: Config): Record<string, string> {
  return {
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    // The address of the set-password page holds a token.
    'referrer-policy': 'no-referrer',
    ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
}
