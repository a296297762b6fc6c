import type { JobDetail } from '../schemas/job';
import type { ReviewInput } from '../schemas/review';

/** Whether a task has gone back with these words since the round in which they were written. */
export function wasSentBackWith(job: JobDetail, taskId: string, comment: string, writtenIn: number): boolean {
  const said = [
    ...job.reviews.flatMap(({ round, verdicts }) => verdicts.map((verdict) => ({ ...verdict, round }))),
    ...job.history.flatMap((entry) =>
      entry.kind === 'sent_back' ? { ...entry, comment: entry.reason } : [],
    ),
  ];
  return said.some(
    (each) => each.round > writtenIn && each.taskId === taskId && each.comment?.includes(comment.trim()),
  );
}

/** Whether this member's decision is the one that the job holds, as when only its reply was lost. */
export function holdsDecision(job: JobDetail, input: ReviewInput, memberId: string): boolean {
  const review = job.reviews.find(({ round }) => round > input.reviewRound);
  const rejections = (verdicts: ReviewInput['verdicts']): string =>
    verdicts
      .flatMap(({ taskId, verdict, comment }) => (verdict === 'rejected' ? taskId + comment?.trim() : []))
      .sort()
      .join();
  return review?.reviewerId === memberId && rejections(review.verdicts) === rejections(input.verdicts);
}
