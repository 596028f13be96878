import { fileURLToPath } from 'node:url';
import { runFestival } from './cli/run';
import { terminal } from './cli/terminal';
import { readConfig, type Config } from './config';
import type { Services } from './services';

// From server/dist, where this file's bundle lies both in a checkout and in the package.
const WEB_BUILD = fileURLToPath(new URL('../../app/dist/web', import.meta.url));

let opened: Services | undefined;

function config(): Config {
  return readConfig({ ...process.env, WEB_DIR: process.env.WEB_DIR || WEB_BUILD });
}

async function services(): Promise<Services> {
  const { databaseOf, openDatabase } = await import('./db/open');
  return (opened ??= {
    config: config(),
    db: await openDatabase(databaseOf(config())),
    now: Date.now,
  });
}

try {
  process.exitCode = await runFestival(process.argv.slice(2), { ...terminal(), config, services });
} finally {
  await opened?.db.destroy();
}
