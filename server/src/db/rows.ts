import type { List, PageQuery } from '@smart-home/domain/schemas/fields';
import type { SelectQueryBuilder } from 'kysely';

export function fromJson<Value>(column: string | null): Value | null {
  return column === null ? null : JSON.parse(column);
}

export function offsetOf({ page, size }: PageQuery): number {
  return (page - 1) * size;
}

export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, total: items.length };
}

/** Calls `count` only when needed: on the last page, the total follows from the page itself. */
export async function listed<Item>(
  items: Item[],
  page: PageQuery,
  count: () => Promise<number>,
): Promise<List<Item>> {
  const isLast = items.length < page.size && (items.length > 0 || page.page === 1);
  return { items, total: isLast ? offsetOf(page) + items.length : await count() };
}

export async function countRows<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
): Promise<number> {
  const counting = query
    .clearSelect()
    .clearOrderBy()
    .select((eb) => eb.fn.countAll().as('total'))
    .$castTo<{ total: number }>();
  return (await counting.executeTakeFirstOrThrow()).total;
}

export async function paged<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  page: PageQuery,
): Promise<List<Row>> {
  const rows = await query.limit(page.size).offset(offsetOf(page)).execute();
  return listed(rows as Row[], page, () => countRows(query));
}

/** Splits rows so that one statement stays within both databases' limits on parameters. */
export function batches<Row>(rows: Row[], size = 500): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );
}

export function groupsOf<Row>(rows: Row[], keyOf: (row: Row) => string): Map<string, [Row, ...Row[]]> {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** Groups rows, and returns a look-up that gives an empty list for an unknown key. */
export function groupBy<Row>(rows: Row[], keyOf: (row: Row) => string): (key: string) => Row[] {
  const groups = groupsOf(rows, keyOf);
  return (key) => groups.get(key) ?? [];
}

export function missingFrom<Item extends { id: string }>(list: Item[], candidates: Item[]): Item[] {
  return candidates.filter(({ id }) => !list.some((item) => item.id === id));
}
