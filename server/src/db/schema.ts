import type { Kysely, Migration } from 'kysely';
import { createMemberTables } from '../members/migration';
import type { MemberTables } from '../members/tables';
import { createProgrammeTables, type ProgrammeTables } from '../programme/tables';

/**
 * Columns are `text`, `integer`, `bigint` or `bytea`, which read back alike from SQLite and
 * PostgreSQL. A flag is an integer, because SQLite binds no booleans.
 */
export type Database = ProgrammeTables & MemberTables;

export type Db = Kysely<Database>;

/** Run in the order of their names. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-programme': createProgrammeTables,
  '002-members': createMemberTables,
};
