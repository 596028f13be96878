import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';

// The server and a command share the file. A transaction that read first and wrote later would
// fail at once when the other wrote in between; one that locks at its start waits its turn.
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

// Makes Kysely migrate in a transaction, so that an interrupted upgrade leaves nothing behind.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file, { timeout: 15_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WriteLockingDriver({ database }),
    createAdapter: () => new TransactionalAdapter(),
  });
}
