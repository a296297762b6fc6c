import { installTasks } from '@smart-home/domain/rules/jobs';
import { upgradedTask } from '@smart-home/domain/rules/released';
import { reviewJob } from '@smart-home/domain/rules/review';
import type { Actor } from '@smart-home/domain/rules/tasks';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Review, ReviewInput } from '@smart-home/domain/schemas/review';
import type { Task } from '@smart-home/domain/schemas/task';
import type { Db } from '../../db/schema';
import type { Tx } from '../../db/write';
import { toReview } from '../jobs/load';
import { saveJob } from '../jobs/save';
import { readNames } from '../organizations/queries';

/** Decides on a locked job, and keeps the decision with the evidence that it judged. */
export async function decide(tx: Tx, job: JobDetail, input: ReviewInput, actor: Actor): Promise<void> {
  const reviewed = reviewJob(job, input, actor);
  const evidence = JSON.stringify(installTasks(job).map((task) => ({ ...task, completedByName: null })));
  const rows = reviewed.reviews.slice(job.reviews.length).map((review) => ({
    jobId: job.id,
    round: review.round,
    outcome: review.outcome,
    reviewerId: review.reviewerId,
    ownJob: review.ownJob ? (1 as const) : (0 as const),
    decidedAt: review.decidedAt,
    verdicts: JSON.stringify(review.verdicts),
    evidence,
  }));
  await tx.db.insertInto('reviews').values(rows).execute();
  await tx.db
    .updateTable('photos')
    .set({ judged: 1 })
    .where('jobId', '=', job.id)
    .where('removedAt', 'is', null)
    .execute();
  await saveJob(tx, job, reviewed);
}

export async function readReviews(db: Db, jobId: string): Promise<(Review & { evidence: Task[] })[]> {
  const rows = await db
    .selectFrom('reviews')
    .selectAll()
    .where('jobId', '=', jobId)
    .orderBy('round')
    .execute();
  const rounds = rows.map((row) => ({ row, tasks: (JSON.parse(row.evidence) as Task[]).map(upgradedTask) }));
  const nameOf = await readNames(
    db,
    rounds.flatMap(({ row, tasks }) => [row.reviewerId, ...tasks.map(({ completedBy }) => completedBy)]),
  );
  return rounds.map(({ row, tasks }) => ({
    ...toReview(row, nameOf),
    evidence: tasks.map((task) => ({
      ...task,
      completedByName: task.completedBy && nameOf(task.completedBy),
    })),
  }));
}
