import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Kysely, Migrator, type Dialect } from 'kysely';
import type { Config } from '../config';
import { causeOf, Refusal } from '../refusal';
import { MIGRATIONS, type Database, type Db } from './schema';

export const IN_MEMORY = ':memory:';

/** A PostgreSQL address, or the path of a SQLite file. */
export function databaseOf(config: Config): string {
  return config.databaseUrl ?? join(config.dataDir, 'festival.sqlite');
}

export function isPostgres(location: string): boolean {
  return /^postgres(ql)?:\/\//.test(location);
}

/** Names a database without the password that its address may hold. */
export function describeDatabase(location: string): string {
  return isPostgres(location) ? 'the PostgreSQL database of DATABASE_URL' : location;
}

/** Opens the database and brings its tables up to date. */
export async function openDatabase(location: string): Promise<Db> {
  let db: Db | undefined;
  try {
    db = new Kysely<Database>({ dialect: await dialectFor(location) });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    throw new Refusal(`Cannot open ${describeDatabase(location)}: ${causeOf(error)}`);
  }
}

async function dialectFor(location: string): Promise<Dialect> {
  if (isPostgres(location)) return (await import('./postgres')).postgresDialect(location);
  if (location !== IN_MEMORY) mkdirSync(dirname(location), { recursive: true, mode: 0o700 });
  return (await import('./sqlite')).sqliteDialect(location);
}

async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  throw /previously executed migration .* is missing/.test(causeOf(error))
    ? new Error('a newer release wrote it; run that release or a later one')
    : error;
}
