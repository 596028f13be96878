import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { IN_MEMORY } from '../../src/db/open';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** For `describe.each`: PostgreSQL joins in when TEST_DATABASE_URL is set. */
export const DATABASES = POSTGRES_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

async function administer(statement) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of that kind, and the way to be rid of it. */
export async function emptyDatabase(kind) {
  if (kind === 'SQLite') return { location: IN_MEMORY, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { location: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
