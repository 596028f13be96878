import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { runFestival } from '../../src/cli/run';
import { readConfig } from '../../src/config';
import { openDatabase } from '../../src/db/open';
import { buildApp } from '../../src/http/app';
import { publishUnasked } from '../../src/publishing/prepare';
import { sourceOf } from '../../src/publishing/source';
import { stillsIn } from '../../src/stills/folder';
import { emptyDatabase } from './database';

/** The server and the command on a fresh database and folder. Call `close` afterwards. */
export async function openFestival(kind = 'SQLite', { env = {}, prepare = undefined } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'foyer-test-'));
  const database = await emptyDatabase(kind);
  const config = readConfig({ DATA_DIR: join(folder, 'data'), ...env });
  const db = await openDatabase(database.location);
  let ahead = 0;
  const services = { config, db, now: () => Date.now() + ahead };
  const logs = [];
  const app = await buildApp(services, { logStream: { write: line => logs.push(line) }, prepare });

  return {
    ...services,
    services,
    app,
    logs,
    folder,
    passTime(milliseconds) {
      ahead += milliseconds;
    },
    /** Writes a file, and returns its path. */
    file(name, content) {
      const path = join(folder, name);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
      return path;
    },
    /** Runs the command. `output` is all that it printed, on either stream. */
    async run(...args) {
      const lines = [];
      const print = line => lines.push(line);
      const code = await runFestival(args, {
        config: () => config,
        services: async () => services,
        print,
        warn: print,
        progress() {},
        confirm: async () => false,
      });
      await app.programme.refresh();
      return { code, output: lines.join('\n') };
    },
    async publish(input) {
      await publishUnasked(services, sourceOf(input, stillsIn(folder)));
      await app.programme.refresh();
    },
    async close() {
      await app.close();
      await db.destroy();
      await database.drop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** A fresh festival for each test of the enclosing block. */
export function freshFestival(kind = 'SQLite', options = undefined) {
  const festival = {};
  beforeEach(async () => void Object.assign(festival, await openFestival(kind, options)));
  afterEach(() => festival.close());
  return festival;
}
