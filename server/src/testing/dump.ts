import { sql } from 'kysely';
import type { TestServer } from './server';

/** Every row of every table, as sorted lines of `table {json}`. */
export async function dumpDatabase({ context: { db } }: Pick<TestServer, 'context'>): Promise<string[]> {
  const lines: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    lines.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}
