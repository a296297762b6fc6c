import type { Input } from '../api/call';
import type { JobDetail } from '../schemas/job';
import type { Task } from '../schemas/task';
import { withHistory } from './history';
import { completed, findTask, residentRefusal, startJob, tasksLike, withTasks, workRefusal } from './jobs';
import { Refusal } from './refusal';
import { assertRound } from './rounds';
import { type Actor, markDone } from './tasks';

type Reason = Input<'POST /tasks/:id/waive'>['body'];

/** Why this task cannot be waived, or null when it can. */
export function waiveRefusal(job: JobDetail, task: Task): Refusal | null {
  if (task.status !== 'done') return workRefusal(job, task) ?? residentRefusal(job);
  const how = task.waiver === null ? 'finished' : 'waived';
  return new Refusal('task_read_only', `${task.completedByName} already ${how} “${task.title}”`);
}

/** The one way past a task's own rule. Its evidence stays. */
export function waive(job: JobDetail, taskId: string, input: Reason, actor: Actor): JobDetail {
  const task = findTask(job, taskId);
  assertRound(job, input.reviewRound, taskId);
  const refusal = waiveRefusal(job, task);
  if (refusal) throw refusal;

  const chosen = tasksLike(job, task).filter(({ status }) => status !== 'done');
  const tasks = job.tasks.map((each) =>
    chosen.includes(each) ? { ...markDone(each, actor), waiver: input.reason } : each,
  );
  const waived = withTasks(startJob(job), tasks);
  const next = job.status === 'approved' ? completed(waived, actor.now) : waived;
  return withHistory(next, { kind: 'waived', task, reason: input.reason }, actor);
}
