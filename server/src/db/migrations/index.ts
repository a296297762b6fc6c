import type { Migration } from 'kysely';
import { tables } from './001_tables';
import type { Engine, Step } from './step';

/** They run in the order of their names. Never edit or rename one that has been released. */
const STEPS: Record<string, Step> = {
  '001_tables': tables,
};

export function migrations(engine: Engine): Record<string, Migration> {
  return Object.fromEntries(
    Object.entries(STEPS).map(([name, step]): [string, Migration] => [
      name,
      { up: (db) => step(db, engine) },
    ]),
  );
}
