import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import { LruMap } from 'toad-cache';
import type { Tables } from './schema';

// SQLite can migrate inside a transaction, so a crash on first start leaves no half-made tables.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function openSqlite<Schema = Tables>(path: string): Kysely<Schema> {
  const sqlite = new Sqlite(path);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const statements = new LruMap<SqliteStatement>(300);
  const prepare = (text: string): SqliteStatement => {
    const statement = statements.get(text) ?? sqlite.prepare(text);
    statements.set(text, statement);
    return statement;
  };
  const dialect = new SqliteDialect({ database: { prepare, close: () => sqlite.close() } });
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}
