import { PostgresIntrospector, sql, type ColumnDefinitionBuilder, type Migration } from 'kysely';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey();
const filled = (column: ColumnDefinitionBuilder) => column.notNull();
const unique = (column: ColumnDefinitionBuilder) => column.notNull().unique();
const partOf = (parent: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(parent).onDelete('cascade');
const account = partOf('accounts.id');

export const createMemberTables: Migration = {
  async up(db) {
    // Ordered by byte, as SQLite orders all text, whatever the PostgreSQL server's locale.
    const orderedText =
      db.introspection instanceof PostgresIntrospector ? sql`text collate "C"` : sql`text`;
    const table = (name: string) => db.schema.createTable(name);
    const index = (name: string, ...columns: string[]) =>
      db.schema.createIndex(`${name}_by_${columns[0]}`).on(name).columns(columns);

    const statements = [
      table('accounts')
        .addColumn('id', 'text', key)
        .addColumn('email', 'text', unique)
        .addColumn('password_hash', 'text')
        .addColumn('created_at', 'bigint', filled),
      table('accreditations')
        .addColumn('account_id', 'text', account)
        .addColumn('edition', 'bigint', filled)
        .addColumn('name', 'text', filled)
        .addColumn('company', 'text', filled)
        .addColumn('type', 'text', filled)
        .addColumn('invited_at', 'bigint')
        .addColumn('revoked_at', 'bigint')
        .addPrimaryKeyConstraint('accreditations_key', ['account_id', 'edition']),
      table('tokens')
        .addColumn('hash', 'text', key)
        .addColumn('account_id', 'text', account)
        .addColumn('purpose', 'text', filled)
        .addColumn('expires_at', 'bigint', filled),
      index('tokens', 'account_id'),
      table('attempts')
        .addColumn('key', 'text', key)
        .addColumn('count', 'integer', filled)
        .addColumn('expires_at', 'bigint', filled),
      index('attempts', 'expires_at'),
      table('profiles')
        .addColumn('account_id', 'text', column => key(account(column)))
        .addColumn('display_name', 'text', filled)
        .addColumn('company', 'text', filled)
        .addColumn('role', 'text', filled)
        .addColumn('bio', 'text', filled)
        .addColumn('categories', 'text', filled)
        .addColumn('visible', 'integer', filled)
        .addColumn('phone', 'text', filled)
        .addColumn('updated_at', 'bigint', filled)
        .addColumn('sort_key', orderedText, filled)
        .addColumn('company_key', 'text', filled)
        .addColumn('search_text', 'text', filled),
      index('profiles', 'sort_key', 'account_id'),
      table('profile_terms')
        .addColumn('term', orderedText, filled)
        .addColumn('account_id', 'text', partOf('profiles.account_id'))
        .addPrimaryKeyConstraint('profile_terms_key', ['term', 'account_id']),
      index('profile_terms', 'account_id'),
      table('photos')
        .addColumn('account_id', 'text', column => key(account(column)))
        .addColumn('version', 'text', filled)
        .addColumn('bytes', 'bytea', filled),
      table('contact_requests')
        .addColumn('id', 'text', key)
        .addColumn('pair', 'text', unique)
        .addColumn('from_id', 'text', account)
        .addColumn('to_id', 'text', account)
        .addColumn('message', 'text', filled)
        .addColumn('reply', 'text', filled)
        .addColumn('status', 'text', filled)
        .addColumn('created_at', 'bigint', filled)
        .addColumn('active_at', 'bigint', filled)
        .addColumn('message_count', 'integer', filled),
      index('contact_requests', 'from_id'),
      index('contact_requests', 'to_id'),
      table('blocks')
        .addColumn('blocker_id', 'text', account)
        .addColumn('blocked_id', 'text', account)
        .addPrimaryKeyConstraint('blocks_key', ['blocker_id', 'blocked_id']),
      index('blocks', 'blocked_id'),
      table('sent_requests')
        .addColumn('account_id', 'text', account)
        .addColumn('sent_at', 'bigint', filled),
      index('sent_requests', 'account_id', 'sent_at'),
      table('messages')
        .addColumn('thread_id', 'text', partOf('contact_requests.id'))
        .addColumn('position', 'integer', filled)
        .addColumn('id', 'text', filled)
        .addColumn('client_id', 'text')
        .addColumn('sender_id', 'text', filled)
        .addColumn('body', 'text', filled)
        .addColumn('sent_at', 'bigint', filled)
        .addColumn('read_at', 'bigint')
        .addPrimaryKeyConstraint('messages_key', ['thread_id', 'position'])
        .addUniqueConstraint('messages_sent_once', ['client_id', 'thread_id', 'sender_id']),
      index('messages', 'thread_id', 'read_at', 'sender_id'),
      table('sales')
        .addColumn('edition', 'bigint', filled)
        .addColumn('film_id', 'text', filled)
        .addColumn('company', 'text', filled)
        .addColumn('contact', 'text', filled)
        .addColumn('territories', 'text', filled)
        .addColumn('rights', 'text', filled)
        .addColumn('screener', 'integer', filled)
        .addPrimaryKeyConstraint('sales_key', ['edition', 'film_id']),
    ];
    for (const statement of statements) await statement.execute();
  },
};
