import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, type SqliteDatabase, SqliteDialect, type SqliteStatement } from 'kysely';
import { LruMap } from 'toad-cache';
import { DATABASE_FILES, lockFileOf, type Program } from '../runtime/dataFolder';
import type { Tables } from './schema';

// SQLite can migrate inside a transaction, so a crash on first start leaves no half-made tables.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Opens a program's database in DATA_DIR, and keeps a second such program out until it is closed. */
export function openEmbedded<Schema = Tables>(dataDir: string, program: Program): Kysely<Schema> {
  // SQLite takes a lock of the operating system's, which ends with the process however that ends.
  const lock = new Sqlite(join(dataDir, lockFileOf(program)), { timeout: 1_000 });
  try {
    lock.exec('pragma journal_mode = MEMORY; begin exclusive');
    return openSqlite(join(dataDir, DATABASE_FILES[program]), () => lock.close());
  } catch (cause) {
    lock.close();
    if ((cause as { code?: string }).code !== 'SQLITE_BUSY') throw cause;
    throw new Error(`another ${program} is already running on ${dataDir}. Stop it first.`, { cause });
  }
}

export function openSqlite<Schema = Tables>(path: string, onClose?: () => void): Kysely<Schema> {
  const sqlite = new Sqlite(path);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  // In kB; better-sqlite3 would take 16 MB for pages that the system caches too.
  sqlite.pragma('cache_size = -4000');
  const statements = new LruMap<SqliteStatement>(300);
  const database: SqliteDatabase = {
    prepare(text) {
      const statement = statements.get(text) ?? sqlite.prepare(text);
      statements.set(text, statement);
      return statement;
    },
    // On a full disk SQLite rolls back by itself. Kysely must know, or its own rollback fails and hides the cause.
    get inTransaction() {
      return sqlite.inTransaction;
    },
    close() {
      sqlite.close();
      onClose?.();
    },
  };
  const dialect = new SqliteDialect({ database });
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}
