import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './schema';

const PLACEHOLDER = '\0';

/**
 * A query that is built once, for the busiest paths, where building it costs more than running it.
 * `build` is given placeholders, so its shape must not depend on the values.
 */
export function prepared<Name extends string, Row>(
  names: Name[],
  build: (db: Db, values: Record<Name, string>) => Compilable<Row>,
): (db: Db, values: Record<Name, string>) => Promise<Row[]> {
  const placeholders = Object.fromEntries(names.map((name) => [name, PLACEHOLDER + name]));
  const queries = new WeakMap<Db, CompiledQuery<Row>>();
  return async (db, values) => {
    const query = queries.get(db) ?? build(db, placeholders as Record<Name, string>).compile();
    queries.set(db, query);
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(PLACEHOLDER) ? values[value.slice(1) as Name] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
