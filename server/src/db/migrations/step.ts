import { type Kysely, sql } from 'kysely';

export type Engine = 'sqlite' | 'postgres';
export type Step = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

/** Runs statements separated by semicolons. Write a text column as `TEXT`, so it sorts in byte order on both. */
export async function runSql(db: Kysely<unknown>, engine: Engine, ...scripts: string[]): Promise<void> {
  const script = scripts.join(';').replaceAll('TEXT', engine === 'postgres' ? 'text collate "C"' : 'text');
  for (const statement of script.split(';')) await sql.raw(statement).execute(db);
}
