import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import { LruMap } from 'toad-cache';
import type { Db } from './schema';

// SQLite can migrate inside a transaction, so a crash on first start leaves no half-made tables.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function openSqlite(path: string): Db {
  const sqlite = new Sqlite(path);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const statements = new LruMap<SqliteStatement>(300);
  const prepare = (text: string): SqliteStatement => {
    const statement = statements.get(text) ?? withQuickRows(sqlite.prepare(text));
    statements.set(text, statement);
    return statement;
  };
  const dialect = new SqliteDialect({ database: { prepare, close: () => sqlite.close() } });
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}

// The driver's own row objects are slow to make and to read, so they are made here from arrays.
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values: unknown): object => {
    const row: Record<string, unknown> = { ...blank };
    names.forEach((name, column) => (row[name] = (values as unknown[])[column]));
    return row;
  };
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    iterate: (parameters) => statement.all(parameters).map(toRow).values(),
    run: (parameters) => statement.run(parameters),
  };
}
