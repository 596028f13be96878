// The `festival` command in a checkout: prepares what it needs, then runs it in this process.
import { installIfMissing } from './build/install.mjs';
import { inRoot } from './build/paths.mjs';
import { buildServer } from './build/server.mjs';
import { buildWeb } from './build/web.mjs';

const parent = process.ppid;

installIfMissing();
await buildServer();
if (process.argv[2] === 'demo' && !process.env.WEB_DIR) await buildWeb();

// One checkout has one database, from whichever of its folders the command is typed.
process.env.DATA_DIR ||= inRoot('data');

if (['festival', 'start'].includes(process.env.npm_lifecycle_event)) {
  // npm moves to the package's root, but paths are meant from where they were typed.
  process.chdir(process.env.INIT_CWD ?? '.');
  // A signal to npm ends the shell between it and this process, and would leave a server behind.
  setInterval(() => process.ppid === parent || process.kill(process.pid), 250).unref();
}
await import('../server/dist/festival.mjs');
