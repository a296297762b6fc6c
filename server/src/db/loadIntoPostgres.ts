import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE, type Kysely, sql } from 'kysely';
import { migrate, migrated } from './migrate';
import { migrations } from './migrations';
import type { Db } from './schema';
import { openSqlite } from './sqlite';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

const ROWS_AT_ONCE = 200;
const BOOKKEEPING = [DEFAULT_MIGRATION_TABLE, DEFAULT_MIGRATION_LOCK_TABLE];
const NOT_EMPTY = 'the database is not empty, and nothing is ever overwritten. Name one that has no tables.';

export async function assertNoTables(postgres: Db): Promise<void> {
  if (await hasTables(postgres)) throw new Error(NOT_EMPTY);
}

async function hasTables(postgres: Db): Promise<boolean> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema()`.execute(postgres);
  return rows.some(({ name }) => !BOOKKEEPING.includes(name));
}

/** Brings a SQLite file up to date, then makes its tables and rows in PostgreSQL: all of them, or none. */
export async function loadIntoPostgres(path: string, postgres: Db): Promise<void> {
  const source: AnyDb = await migrated(openSqlite(path), migrations('sqlite'));
  let isLoaded = false;
  async function load(target: AnyDb): Promise<void> {
    for (const table of await tablesInOrder(source)) await copyTable(table, source, target);
    isLoaded = true;
  }
  try {
    await migrate(postgres, migrations('postgres', load));
    // A server that was started meanwhile has made the tables itself.
    if (!isLoaded) throw new Error(NOT_EMPTY);
  } catch (error) {
    await dropBookkeeping(postgres).catch(() => {});
    throw error;
  } finally {
    await source.destroy();
  }
}

/** Kysely makes its own two tables outside the migrations' transaction. */
async function dropBookkeeping(postgres: Db): Promise<void> {
  if (await hasTables(postgres)) return;
  for (const table of BOOKKEEPING) await postgres.schema.dropTable(table).ifExists().execute();
}

/** Every table, each after those that it refers to. */
async function tablesInOrder(source: AnyDb): Promise<string[]> {
  const ordered: string[] = [];
  const seen = new Set<string>();
  async function visit(table: string): Promise<void> {
    if (seen.has(table)) return;
    seen.add(table);
    const keys = sql<{ table: string }>`select "table" from pragma_foreign_key_list(${table})`;
    for (const parent of (await keys.execute(source)).rows) await visit(parent.table);
    ordered.push(table);
  }
  for (const { name } of await source.introspection.getTables()) await visit(name);
  return ordered;
}

async function copyTable(table: string, source: AnyDb, target: AnyDb): Promise<void> {
  const rows: Row[] = [];
  const insert = () => target.insertInto(table).values(rows.splice(0)).execute();
  for await (const row of source.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_AT_ONCE) await insert();
  }
  if (rows.length > 0) await insert();
  // Until it has statistics, PostgreSQL plans as if the table were small.
  await sql`analyze ${sql.table(table)}`.execute(target);
}
