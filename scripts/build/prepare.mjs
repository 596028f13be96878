// npm runs this after every install. It builds only where npm is making a package of a git URL,
// which it does in its cache folder, and for which it runs no other script.
import { existsSync, realpathSync } from 'node:fs';
import { ROOT } from './paths.mjs';

const cache = process.env.npm_config_cache;
if (cache && existsSync(cache) && ROOT.startsWith(realpathSync(cache)))
  await import('../build.mjs');
