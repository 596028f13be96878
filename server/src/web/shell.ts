import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The one page of the web build, read anew each time so that a new build shows at once. */
export async function readShell(webDir: string | undefined): Promise<string | undefined> {
  return webDir && readFile(join(webDir, 'index.html'), 'utf8').catch(() => undefined);
}

/** Lets the build's own scripts run, and no others. */
export function contentSecurityPolicy(shell = ''): string {
  const inlineScripts = [...shell.matchAll(/<script\b[^>]*>([^]*?)<\/script>/gi)].flatMap(
    ([, code]) => (code ? `'sha256-${createHash('sha256').update(code).digest('base64')}'` : []),
  );
  return [
    "default-src 'self'",
    ["script-src 'self'", ...inlineScripts].join(' '),
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    // Stills may lie on any host, where the service worker fetches them too; so may Sentry.
    "img-src 'self' https: data: blob:",
    "connect-src 'self' https: data: blob:",
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
