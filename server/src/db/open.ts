import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { DATABASE_FILE } from '../runtime/dataFolder';
import type { Settings } from '../settings';
import { migrations } from './migrations';
import type { Db } from './schema';
import { openSqlite } from './sqlite';

export interface Database {
  db: Db;
  /** On PostgreSQL: one connection to hear events and one to send them, in order and apart from requests. */
  eventPool?: pg.Pool;
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings: Settings, log: FastifyBaseLogger): Promise<Database> {
  const { databaseUrl, dataDir } = settings;
  const database: Database = databaseUrl
    ? openPostgres(databaseUrl, log)
    : { db: openSqlite(join(dataDir, DATABASE_FILE)) };
  const provider = { getMigrations: async () => migrations(databaseUrl ? 'postgres' : 'sqlite') };
  const { error } = await new Migrator({ db: database.db, provider }).migrateToLatest();
  if (error) {
    await database.db.destroy();
    throw error;
  }
  return database;
}

function openPostgres(connectionString: string, log: FastifyBaseLogger): Database {
  // Counts and sums arrive as text otherwise.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const poolOf = (max: number): pg.Pool =>
    new pg.Pool({ connectionString, max, connectionTimeoutMillis: 30_000 })
      // An unheard error event would end the process; the pool replaces a broken connection by itself.
      .on('error', () => {})
      .on('connect', (client) =>
        client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
      );
  return { db: new Kysely({ dialect: new PostgresDialect({ pool: poolOf(10) }) }), eventPool: poolOf(2) };
}
