import { type Kysely, type Migration, Migrator } from 'kysely';

/** Runs, in one transaction, those of the migrations that have not run yet. */
export async function migrate<Schema>(
  db: Kysely<Schema>,
  migrations: Record<string, Migration>,
): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** Gives the database with its tables up to date, or else closes it. */
export async function migrated<Schema>(
  db: Kysely<Schema>,
  migrations: Record<string, Migration>,
): Promise<Kysely<Schema>> {
  try {
    await migrate(db, migrations);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
