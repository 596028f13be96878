import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Language } from '@foyer/core/language';
import type { FastifyRequest } from 'fastify';
import { isFile } from '../files';
import { IMMUTABLE, REVALIDATE } from '../http/caching';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { previewOf, withPreview } from './preview';
import { contentSecurityPolicy, readShell } from './shell';

const APP_PAGE = /^\/(?:$|index\.html$|(?:film|event|venue|planner|venues|info|members)(?:\/|$))/;
const HASHED_FILE = /[.-][0-9a-f]{16,}(?:@\dx)?\.\w+$/;

/** Crawlers accept anything, so the app's own addresses are pages whatever the header says. */
function asksForPage({ headers }: FastifyRequest, path: string): boolean {
  return (
    APP_PAGE.test(path) || (!!headers.accept?.includes('text/html') && !HASHED_FILE.test(path))
  );
}

function languageOf({ headers }: FastifyRequest): Language {
  return /(?:^|,)\s*(de|en)\b/i.exec(headers['accept-language'] ?? '')?.[1]?.toLowerCase() === 'de'
    ? 'de'
    : 'en';
}

export const webRoutes: Routes = async (app, { config }) => {
  const { webDir } = config;
  if (!webDir) return;
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  app.get<{ Params: { '*': string } }>('/*', async (request, reply) => {
    const path = `/${request.params['*']}`;
    const file = join(webDir, path);
    if (path !== '/index.html' && file.startsWith(webDir + sep) && (await isFile(file))) {
      reply.header('cache-control', HASHED_FILE.test(path) ? IMMUTABLE : REVALIDATE);
      return reply.header('content-security-policy', contentSecurityPolicy()).sendFile(path);
    }
    if (!asksForPage(request, path)) return reply.callNotFound();

    const shell = await readShell(webDir);
    if (!shell) throw new ApiError(404, 'notFound', 'The web app is not built.');
    const programme = await app.programme.current().catch(() => undefined);
    const preview = programme && previewOf(programme, path, languageOf(request));
    const site = { url: config.publicUrl, name: programme?.meta.festivalName };
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', REVALIDATE)
      .header('content-security-policy', contentSecurityPolicy(shell))
      .headers(preview ? { vary: 'accept-language' } : {})
      .send(preview ? withPreview(shell, preview, site) : shell);
  });
};
