import type { BlockedTask, QaQuery } from '@smart-home/domain/schemas/qa';
import type { List } from '@smart-home/domain/schemas/fields';
import type { Job } from '@smart-home/domain/schemas/job';
import { sql } from 'kysely';
import { groupBy, listed, offsetOf, paged } from '../../db/rows';
import type { Db } from '../../db/schema';
import { readSelection } from '../jobs/access';
import { selectJobs, toJob } from '../jobs/rows';
import { readTotals } from '../jobs/tallies';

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
  // With a join, SQLite would start from all of the organization's jobs, not from the few blocked tasks.
  const ownJob = sql`(select id from jobs where id = tasks."jobId" and "orgId" = ${orgId}
    and "propertyId" = coalesce(${query.propertyId ?? null}, "propertyId"))`;
  const blocked = db
    .selectFrom('tasks')
    .select(['id as taskId', 'title', 'blockReason', 'updatedAt', 'jobId'])
    .where('status', '=', sql.lit('blocked'))
    .where(ownJob, 'is not', null)
    .orderBy('updatedAt')
    .orderBy('id');
  const { items, total } = await paged(blocked, query);
  const jobIds = items.map(({ jobId }) => jobId);
  const jobsWithId = groupBy(jobIds.length > 0 ? await readSelection(db, jobIds) : [], (job) => job.id);
  return {
    items: items.flatMap(({ jobId, ...task }) => jobsWithId(jobId).map((job) => ({ ...task, job }))),
    total,
  };
}
