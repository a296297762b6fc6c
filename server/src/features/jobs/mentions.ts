import type { ExpressionBuilder } from 'kysely';
import type { Tables } from '../../db/schema';
import { batches } from '../../db/rows';
import type { Tx } from '../../db/write';
import { lockSelection } from './access';
import { recordChanges } from './changes';

/** Marks as changed the jobs that show a member's name and that a phone may hold, so that phones fetch them. */
export async function touchJobsNaming(tx: Tx, orgId: string, memberId: string, today: string): Promise<void> {
  const namesMember = ({ exists, or, selectFrom, eb }: ExpressionBuilder<Tables, 'jobs'>) =>
    or([
      eb('assigneeId', '=', memberId),
      exists(
        selectFrom('tasks')
          .select('jobId')
          .whereRef('jobId', '=', 'jobs.id')
          .where('completedBy', '=', memberId),
      ),
      exists(
        selectFrom('reviews')
          .select('jobId')
          .whereRef('jobId', '=', 'jobs.id')
          .where('reviewerId', '=', memberId),
      ),
      exists(
        selectFrom('history')
          .select('jobId')
          .whereRef('jobId', '=', 'jobs.id')
          .where('memberId', '=', memberId),
      ),
    ]);
  const rows = await tx.db
    .selectFrom('jobs')
    .select('id')
    .where('orgId', '=', orgId)
    .where((eb) => eb('status', '!=', 'completed').or('day', '>=', today))
    .where(namesMember)
    .execute();
  for (const ids of batches(rows.map(({ id }) => id))) {
    const jobs = await lockSelection(tx, orgId, ids);
    await recordChanges(
      tx,
      orgId,
      jobs.map((job) => ({ before: job, after: job })),
    );
  }
}
