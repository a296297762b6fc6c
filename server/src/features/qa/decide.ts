import { assertFlagsAnswered } from '@smart-home/domain/rules/flags';
import { installTasks } from '@smart-home/domain/rules/jobs';
import { reviewJob } from '@smart-home/domain/rules/review';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReviewInput } from '@smart-home/domain/schemas/review';
import type { InTransaction } from '../../http/transaction';
import { saveJob } from '../jobs/save';
import { assertOnTeam } from '../organizations/queries';
import { keepEvidence, readEvidenceLog } from './evidence';

/** Decides on a locked job, and keeps the decision with the evidence that it judged. */
export async function decide(
  { tx, caller, actor }: InTransaction,
  job: JobDetail,
  input: ReviewInput,
): Promise<void> {
  const reviewed = reviewJob(job, input, actor);
  assertFlagsAnswered(job, input, await readEvidenceLog(tx.db, job.id), caller);
  if (input.assigneeId) await assertOnTeam(tx.db, caller.orgId, input.assigneeId);

  const evidence = await keepEvidence(tx, job.id, installTasks(job));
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
  await saveJob(tx, job, reviewed);
}
