import type { Job, JobDetail, JobStatus } from '../schemas/job';
import type { Task, TaskStatus } from '../schemas/task';
import { Refusal } from './refusal';
import { isMoveIn } from './taskTypes';
import { countOf } from './wording';

export const JOB_STATUSES = [
  'unassigned',
  'scheduled',
  'in_progress',
  'submitted',
  'rejected',
  'approved',
  'completed',
] as const;

type HasStatus = Pick<Job, 'status'>;

export function hasStarted(job: HasStatus): boolean {
  return job.status !== 'unassigned' && job.status !== 'scheduled';
}

export function isWorkable(job: HasStatus): boolean {
  return job.status === 'scheduled' || job.status === 'in_progress' || job.status === 'rejected';
}

export function canEditTaskList(job: HasStatus): boolean {
  return job.status === 'unassigned' || isWorkable(job);
}

const NOT_WORKABLE: Partial<Record<JobStatus, string>> = {
  unassigned: 'This job needs an installer and a date first',
  submitted: 'This job is waiting for QA',
  approved: 'This job is already approved',
  completed: 'This job is completed',
};

/** Why this task cannot be changed now, or null when it can. */
export function workRefusal(job: HasStatus, task: Task): Refusal | null {
  const awaitsMoveIn = job.status === 'approved' && isMoveIn(task);
  const closed = awaitsMoveIn ? undefined : NOT_WORKABLE[job.status];
  if (closed) return new Refusal('wrong_state', closed);
  return task.status === 'done' ? new Refusal('task_read_only', 'This task is done and read-only') : null;
}

export function canWork(job: HasStatus, task: Task): boolean {
  return workRefusal(job, task) === null;
}

export function assertCanWork(job: HasStatus, task: Task): void {
  const refusal = workRefusal(job, task);
  if (refusal) throw refusal;
}

export function taskIn(job: JobDetail, taskId: string | undefined): Task | undefined {
  return job.tasks.find(({ id }) => id === taskId);
}

export function findTask(job: JobDetail, taskId: string): Task {
  const task = taskIn(job, taskId);
  if (!task) throw new Refusal('not_found', 'This task was removed from the job');
  return task;
}

/** Replaces the task list and keeps the counts true. Unchanged tasks keep their identity. */
export function withTasks(job: JobDetail, tasks: Task[]): JobDetail {
  const count = (wanted: TaskStatus): number => tasks.filter(({ status }) => status === wanted).length;
  return {
    ...job,
    tasks,
    tasksDone: count('done'),
    tasksBlocked: count('blocked'),
    tasksTotal: tasks.length,
  };
}

export function withTask(job: JobDetail, task: Task): JobDetail {
  return withTasks(
    job,
    job.tasks.map((other) => (other.id === task.id ? task : other)),
  );
}

/** Start, and any task action. Either shows that the unit can be done after all. */
export function startJob(job: JobDetail): JobDetail {
  if (job.status === 'unassigned') throw new Refusal('wrong_state', NOT_WORKABLE.unassigned ?? '');
  if (job.status === 'scheduled') return { ...job, status: 'in_progress', hold: null };
  return job.hold ? { ...job, hold: null } : job;
}

export function completed(job: JobDetail, now: string): JobDetail {
  return { ...job, status: 'completed', completedAt: now, hold: null };
}

/** Whether the installer has yet to get into the unit, to work or to move the resident in. */
export function canHold(job: HasStatus): boolean {
  return isWorkable(job) || job.status === 'approved';
}

/** Once the platform may have the resident, the install is no longer ours to reopen. */
export function residentRefusal({ moveIn }: Pick<JobDetail, 'moveIn'>): Refusal | null {
  if (moveIn?.state === 'done') return new Refusal('wrong_state', 'The resident has moved in');
  return moveIn?.state === 'pending' ? new Refusal('wrong_state', 'A move-in is being sent') : null;
}

/** A unit has one move-in, so its move-in tasks go together. */
export function tasksLike(job: JobDetail, task: Task): Task[] {
  return isMoveIn(task) ? job.tasks.filter(isMoveIn) : [task];
}

/** The tasks that QA judges: all but move-in. */
export function installTasks(job: Pick<JobDetail, 'tasks'>): Task[] {
  return job.tasks.filter((task) => !isMoveIn(task));
}

export function openTasks(job: Pick<JobDetail, 'tasks'>): Task[] {
  return installTasks(job).filter(({ status }) => status !== 'done');
}

export function submitRefusal(job: JobDetail): Refusal | null {
  const closed = NOT_WORKABLE[job.status];
  if (closed) return new Refusal(job.status === 'submitted' ? 'already_submitted' : 'wrong_state', closed);
  if (job.tasks.length === 0) return new Refusal('tasks_open', 'This job has no tasks yet. Ask a manager.');
  const open = openTasks(job);
  const [first] = open;
  if (!first) return null;
  const blocked = open.find(({ status }) => status === 'blocked');
  return new Refusal(
    'tasks_open',
    blocked
      ? `“${blocked.title}” is blocked. Finish it, or a manager can waive it.`
      : `Finish ${countOf(open.length, 'task')} first, starting with “${first.title}”`,
  );
}
