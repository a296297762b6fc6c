import type { Guide } from '@smart-home/domain/schemas/troubleshoot';
import type { Db } from '../db/schema';

export async function readGuides(db: Db, orgId: string): Promise<Guide[]> {
  const rows = await db
    .selectFrom('guides')
    .select(['id', 'deviceCategory', 'title', 'steps'])
    .where('orgId', '=', orgId)
    .orderBy('title')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, steps: JSON.parse(row.steps) }));
}
