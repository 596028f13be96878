import type { Migration } from 'kysely';

export interface ProgrammeTables {
  /** The row with the highest number is the published programme; the others serve `rollback`. */
  programmes: {
    number: number;
    edition: number;
    version: string;
    /** The feed's `meta`, as JSON. */
    meta: string;
    /** The names of the stills that it shows, as a JSON list. */
    stills: string;
    gzip: Buffer;
    brotli: Buffer;
  };
  stills: { name: string; used_at: number; bytes: Buffer };
  /** One row, which a publisher updates first so that publishers take turns. */
  publishing: { turns: number };
}

export const createProgrammeTables: Migration = {
  async up(db) {
    await db.schema
      .createTable('programmes')
      .addColumn('number', 'integer', column => column.primaryKey())
      .addColumn('edition', 'bigint', column => column.notNull())
      .addColumn('version', 'text', column => column.notNull())
      .addColumn('meta', 'text', column => column.notNull())
      .addColumn('stills', 'text', column => column.notNull())
      .addColumn('gzip', 'bytea', column => column.notNull())
      .addColumn('brotli', 'bytea', column => column.notNull())
      .execute();
    await db.schema
      .createTable('stills')
      .addColumn('name', 'text', column => column.primaryKey())
      .addColumn('used_at', 'bigint', column => column.notNull())
      .addColumn('bytes', 'bytea', column => column.notNull())
      .execute();
    await db.schema
      .createTable('publishing')
      .addColumn('turns', 'integer', column => column.primaryKey())
      .execute();
    await db.insertInto('publishing').values({ turns: 0 }).execute();
  },
};
