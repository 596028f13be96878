import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { CommandContext } from '../cli/context';
import { databaseOf, describeDatabase, isPostgres } from '../db/open';
import { causeOf, Refusal } from '../refusal';

/** Copies one moment of the database, which holds the stills and photos too. */
export async function backup(file: string, context: CommandContext): Promise<void> {
  const database = databaseOf(context.config());
  if (existsSync(file)) throw new Refusal(`${file} exists already; name a new file.`);
  if (!isPostgres(database) && !existsSync(database)) {
    throw new Refusal(`There is no database at ${database}. Is DATA_DIR set as for the server?`);
  }

  // Under another name until it is whole, so that half a backup is never taken for one.
  const unfinished = `${file}.${process.pid}.part`;
  try {
    await mkdir(dirname(file), { recursive: true });
    await writeFile(unfinished, '', { mode: 0o600 });
    await (isPostgres(database) ? dumpPostgres : copySqlite)(database, unfinished);
    const written = await open(unfinished, 'r+');
    await written.sync().finally(() => written.close());
    await rename(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true }).catch(() => {});
    throw new Refusal(`No backup was written to ${file}: ${causeOf(error)}`);
  }
  context.print(`Backed up ${describeDatabase(database)} to ${file}.`);
}

// Not through `openDatabase`, which would migrate first: a backup is taken before an upgrade.
async function copySqlite(database: string, file: string): Promise<void> {
  const { default: Sqlite } = await import('better-sqlite3');
  const connection = new Sqlite(database, { fileMustExist: true });
  try {
    connection.prepare('vacuum into ?').run(file);
  } finally {
    connection.close();
  }
}

async function dumpPostgres(database: string, file: string): Promise<void> {
  // Anyone on the machine can see a command's arguments, so the password goes by environment.
  const url = new URL(database);
  const password = url.password && { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = '';
  const options = ['--format=custom', '--no-password', `--file=${file}`, `--dbname=${url}`];
  const dump = spawn('pg_dump', options, {
    env: { ...process.env, ...password },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = await once(dump, 'exit').catch(() => {
    throw new Error("pg_dump was not found; install PostgreSQL's client programs");
  });
  if (code !== 0) throw new Error('pg_dump failed');
}
