import { PostgresDialect, type Dialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

export function postgresDialect(url: string): Dialect {
  // Counts and times fit a number, which is what SQLite returns for them.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString: url, types: parsers, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and the pool replaces it. Unheard, it would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
