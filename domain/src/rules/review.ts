import type { JobDetail } from '../schemas/job';
import type { Review, ReviewInput, Verdict } from '../schemas/review';
import type { Task } from '../schemas/task';
import { findTask, installTasks, withTasks } from './jobs';
import { Refusal } from './refusal';
import { assertRound } from './rounds';
import { type Actor, reopen } from './tasks';

/**
 * One QA decision. Tasks with no verdict count as approved; one rejected task rejects the job.
 * The decision is appended to `reviews`.
 */
export function reviewJob(job: JobDetail, input: ReviewInput, actor: Actor): JobDetail {
  assertUndecided(job, input.reviewRound);
  const verdicts = fullVerdicts(job, input.verdicts);
  const outcome = verdicts.some(({ verdict }) => verdict === 'rejected') ? 'rejected' : 'approved';
  const review: Review = {
    round: job.reviewRound + 1,
    outcome,
    reviewerId: actor.memberId,
    reviewerName: actor.memberName,
    ownJob: job.assigneeId === actor.memberId,
    decidedAt: actor.now,
    verdicts,
  };
  const tasks = job.tasks.map((task) => {
    const given = verdicts.find(({ taskId }) => taskId === task.id);
    return given ? judge(task, given, actor.now) : task;
  });
  const completes = outcome === 'approved' && tasks.every(({ status }) => status === 'done');
  return {
    ...withTasks(job, tasks),
    status: completes ? 'completed' : outcome,
    completedAt: completes ? actor.now : null,
    reviewRound: review.round,
    reviews: [...job.reviews, review],
  };
}

function assertUndecided(job: JobDetail, seenRound: number): void {
  const decided = job.reviews.find(({ round }) => round > seenRound);
  if (decided) {
    throw new Refusal('already_reviewed', `${decided.reviewerName} already ${decided.outcome} this job`);
  }
  if (seenRound > job.reviewRound) throw new Refusal('stale_round', 'This job has not reached that round');
  assertRound(job, seenRound);
  if (job.status !== 'submitted') throw new Refusal('wrong_state', 'This job is not waiting for QA');
}

/** A rejection needs a comment: names the first task whose rejection has none. */
export function commentProblem(job: JobDetail, given: ReviewInput['verdicts']): string | undefined {
  const silent = given.find(({ verdict, comment }) => verdict === 'rejected' && !comment?.trim());
  return silent && `Say what to redo in “${findTask(job, silent.taskId).title}”`;
}

function fullVerdicts(job: JobDetail, given: ReviewInput['verdicts']): Verdict[] {
  const tasks = installTasks(job);
  const byTask = new Map(given.map((verdict) => [verdict.taskId, verdict]));
  if (byTask.size < given.length) throw new Refusal('invalid_input', 'A task has more than one verdict');
  if (given.some(({ taskId }) => !tasks.some(({ id }) => id === taskId))) {
    throw new Refusal('invalid_input', 'A verdict names a task that is not under review in this job');
  }
  const problem = commentProblem(job, given);
  if (problem) throw new Refusal('invalid_input', problem);
  return tasks.map(({ id, title }) => {
    const { verdict = 'approved', comment, photoIds } = byTask.get(id) ?? {};
    return { taskId: id, title, verdict, comment: comment || null, ...(photoIds && { photoIds }) };
  });
}

function judge(task: Task, { verdict, comment }: Verdict, now: string): Task {
  return verdict === 'rejected'
    ? reopen({ ...task, qaComment: comment }, now)
    : { ...task, verdict, qaComment: null };
}
