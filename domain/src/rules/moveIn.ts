import type { JobDetail } from '../schemas/job';
import { shiftDate } from './dates';
import { completed, openTasks, withTasks } from './jobs';
import { Refusal } from './refusal';
import { type Actor, markDone, reopen } from './tasks';
import { isMoveIn } from './taskTypes';

/** What still locks the move-in, one line each. Empty when it is unlocked. */
export function moveInLocks(job: JobDetail): string[] {
  if (job.status === 'completed') return ['This job is completed'];
  if (!job.tasks.some(isMoveIn)) return ['This job has no move-in task'];
  const tasks = openTasks(job).map(({ title }) => `Finish “${title}”`);
  if (job.status === 'approved') return tasks;
  return [
    ...tasks,
    ...(job.status === 'submitted' ? [] : ['Submit the job for QA']),
    'Get a manager’s approval',
  ];
}

export function assertMoveInUnlocked(job: JobDetail): void {
  const locks = moveInLocks(job);
  if (locks.length > 0) throw new Refusal('move_in_locked', `Move-in is locked. ${locks.join('. ')}.`);
}

/** The platform's success completes every move-in task, and the job. */
export function completeMoveIn(job: JobDetail, actor: Actor): JobDetail {
  assertMoveInUnlocked(job);
  const tasks = job.tasks.map((task) => (isMoveIn(task) ? markDone(task, actor) : task));
  return completed(withTasks(job, tasks), actor.now);
}

/** With its resident withdrawn, the unit waits for a move-in again. Its approval stands. */
export function undoMoveIn(job: JobDetail, now: string): JobDetail {
  const tasks = job.tasks.map((task) => (isMoveIn(task) ? reopen({ ...task, qaComment: null }, now) : task));
  return { ...withTasks(job, tasks), status: 'approved', completedAt: null };
}

/** Why a date is more likely mistyped than meant, if it is. */
export function moveInDateDoubt(date: string, today: string): string | undefined {
  if (date < shiftDate(today, -31)) return 'The move-in date is over a month ago.';
  return date > shiftDate(today, 366) ? 'The move-in date is over a year ahead.' : undefined;
}
