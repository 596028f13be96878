import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runFestival } from './cli/run';
import { terminal } from './cli/terminal';
import { readConfig, type Config } from './config';
import type { Services } from './services';

// This file's bundle lies in server/dist, both in a checkout and in the package.
const besideBundle = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

let opened: Services | undefined;

function config(overrides = {}): Config {
  const WEB_DIR = process.env.WEB_DIR || besideBundle('../../app/dist/web');
  return readConfig({ ...process.env, WEB_DIR, ...overrides });
}

async function services({ create } = { create: true }): Promise<Services> {
  if (opened) return opened;
  const { databaseOf, IN_MEMORY, isPostgres, openDatabase } = await import('./db/open');
  const settings = config();
  const location = databaseOf(settings);
  const isThere = create || isPostgres(location) || existsSync(location);
  const db = await openDatabase(isThere ? location : IN_MEMORY);
  return (opened = { config: settings, db, now: Date.now });
}

try {
  const context = { ...terminal(), config, services, cacheDir: besideBundle('cache') };
  process.exitCode = await runFestival(process.argv.slice(2), context);
} finally {
  await opened?.db.destroy();
}
