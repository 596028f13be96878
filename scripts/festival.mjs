// The `festival` command in a checkout: builds it if need be, then runs it in this process.
import { pathToFileURL } from 'node:url';
import { inRoot } from './build/paths.mjs';
import { buildServer, FESTIVAL } from './build/server.mjs';

await buildServer();

// One checkout has one database, from whichever of its folders the command is typed.
process.env.DATA_DIR ||= inRoot('data');
// npm moves to the package's root, but paths are meant from where they were typed.
if (['festival', 'start'].includes(process.env.npm_lifecycle_event) && process.env.INIT_CWD) {
  process.chdir(process.env.INIT_CWD);
}
await import(pathToFileURL(FESTIVAL).href);
