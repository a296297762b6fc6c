import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { FastifyBaseLogger } from 'fastify';
import { Kysely, Migrator, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import pg from 'pg';
import { LruMap } from 'toad-cache';
import { DATABASE_FILE } from '../dataFolder';
import type { Settings } from '../settings';
import { migrations } from './migration';
import type { Db } from './schema';

export interface Database {
  db: Db;
  /** Only on PostgreSQL. Destroying `db` ends it. */
  pool?: pg.Pool;
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings: Settings, log: FastifyBaseLogger): Promise<Database> {
  const { databaseUrl, dataDir } = settings;
  const database = databaseUrl ? openPostgres(databaseUrl, log) : openSqlite(join(dataDir, DATABASE_FILE));
  const provider = { getMigrations: async () => migrations(databaseUrl ? 'postgres' : 'sqlite') };
  const { error } = await new Migrator({ db: database.db, provider }).migrateToLatest();
  if (error) {
    await database.db.destroy();
    throw error;
  }
  return database;
}

// SQLite can migrate inside a transaction, so a crash on first start leaves no half-made tables.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function openSqlite(path: string): Database {
  const sqlite = new Sqlite(path);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const statements = new LruMap<Sqlite.Statement>(300);
  const prepare = (text: string): Sqlite.Statement => {
    const statement = statements.get(text) ?? sqlite.prepare(text);
    statements.set(text, statement);
    return statement;
  };
  const dialect = new SqliteDialect({ database: { prepare, close: () => sqlite.close() } });
  dialect.createAdapter = () => new TransactionalAdapter();
  return { db: new Kysely({ dialect }) };
}

function openPostgres(connectionString: string, log: FastifyBaseLogger): Database {
  // Counts and sums arrive as text otherwise.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 30_000 });
  // An unheard error event would end the process; the pool replaces a broken connection by itself.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool };
}
