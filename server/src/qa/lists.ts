import { id, type List, pageQuery } from '@smart-home/domain/schemas/fields';
import { type Job, jobSchema } from '@smart-home/domain/schemas/job';
import { sql } from 'kysely';
import * as z from 'zod';
import { listed, offsetOf, paged } from '../db/rows';
import type { Db } from '../db/schema';
import { selectJobs, toJob } from '../jobs/rows';
import { readTotals } from '../jobs/tallies';

export const qaQuery = pageQuery.extend({ propertyId: id.optional() });
type QaQuery = z.infer<typeof qaQuery>;

export const blockedTaskSchema = z.object({
  taskId: z.string(),
  title: z.string(),
  blockReason: z.string().nullable(),
  updatedAt: z.string(),
  job: jobSchema,
});
type BlockedTask = z.infer<typeof blockedTaskSchema>;

// Statuses are written into these queries, because a partial index is not chosen for a parameter.

export async function listQueue(db: Db, orgId: string, query: QaQuery, today: string): Promise<List<Job>> {
  const { propertyId } = query;
  const rows = await selectJobs(db)
    .where((eb) => eb.and({ orgId, propertyId }))
    .where('status', '=', sql.lit('submitted'))
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(query.size)
    .offset(offsetOf(query))
    .execute();
  const filter = { scope: orgId, propertyId, status: 'submitted' } as const;
  return listed(rows.map(toJob), query, async () => (await readTotals(db, filter, today)).all);
}

export async function listBlocked(db: Db, orgId: string, query: QaQuery): Promise<List<BlockedTask>> {
  const blocked = selectJobs(db)
    .innerJoin('tasks', 'tasks.jobId', 'jobs.id')
    .select(['tasks.id as taskId', 'title', 'blockReason', 'tasks.updatedAt as blockedAt'])
    .where((eb) => eb.and({ orgId, propertyId: query.propertyId }))
    .where('tasks.status', '=', sql.lit('blocked'))
    .orderBy('tasks.updatedAt')
    .orderBy('tasks.id');
  const { items, total } = await paged(blocked, query);
  return {
    items: items.map(({ taskId, title, blockReason, blockedAt, ...job }) => ({
      taskId,
      title,
      blockReason,
      updatedAt: blockedAt,
      job: toJob(job),
    })),
    total,
  };
}
