import type { Input } from '../api/call';
import type { JobDetail, JobStatus } from '../schemas/job';
import type { Task } from '../schemas/task';
import { withHistory } from './history';
import { findTask, residentRefusal, tasksLike, withTask, withTasks } from './jobs';
import { Refusal } from './refusal';
import { assertRound } from './rounds';
import { type Actor, reopen } from './tasks';
import { isMoveIn } from './taskTypes';

type Comment = Input<'POST /tasks/:id/send-back'>['body'];

/** Why this task cannot be sent back, nor asked to be, or null when it can. */
export function sendBackRefusal(job: JobDetail, task: Task): Refusal | null {
  if (task.status !== 'done') return new Refusal('wrong_state', `“${task.title}” is open already`);
  return residentRefusal(job);
}

export function sendBack(job: JobDetail, taskId: string, input: Comment, actor: Actor): JobDetail {
  const task = findTask(job, taskId);
  assertRound(job, input.reviewRound, taskId);
  const refusal = sendBackRefusal(job, task);
  if (refusal) throw refusal;

  const chosen = tasksLike(job, task).filter(({ status }) => status === 'done');
  const tasks = job.tasks.map((each) =>
    chosen.includes(each) ? reopen({ ...each, qaComment: input.comment }, actor.now) : each,
  );
  const reopened: JobDetail = {
    ...withTasks(job, tasks),
    assigneeId: input.assigneeId ?? job.assigneeId,
    status: statusAfter(job.status, task),
    completedAt: null,
    reviewRound: job.reviewRound + 1,
  };
  return withHistory(reopened, { kind: 'sent_back', task, reason: input.comment }, actor);
}

function statusAfter(status: JobStatus, task: Task): JobStatus {
  // Only a waived move-in can be sent back, and the install's approval still stands.
  if (isMoveIn(task)) return status === 'completed' ? 'approved' : status;
  return status === 'in_progress' ? status : 'rejected';
}

export function declineRedo(job: JobDetail, taskId: string, input: Comment, actor: Actor): JobDetail {
  const task = findTask(job, taskId);
  assertRound(job, input.reviewRound, taskId);
  if (!task.redoRequest) throw new Refusal('wrong_state', 'This request has been answered already');
  const declined = withTask(job, { ...task, redoRequest: null });
  return withHistory(declined, { kind: 'redo_declined', task, reason: input.comment }, actor);
}
