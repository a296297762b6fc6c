import type { JobDetail } from '../schemas/job';
import type { Task } from '../schemas/task';
import { isWorkable, openTasks, submitRefusal, taskIn } from './jobs';
import { isMoveIn, rulesOf } from './taskTypes';

export type NextStep =
  | { kind: 'start' | 'continue' | 'move_in'; task: Task }
  | { kind: 'submit' }
  | { kind: 'wait'; reason: string }
  | { kind: 'finished' };

/**
 * The next task to work, going round from `afterTaskId` and passing over blocked ones.
 * With no connection, pairing comes up only when nothing else is left.
 */
export function nextOpenTask(job: JobDetail, afterTaskId?: string, online = true): Task | undefined {
  const after = taskIn(job, afterTaskId)?.position ?? -1;
  const open = openTasks(job).filter(({ id, status }) => id !== afterTaskId && status !== 'blocked');
  const doable = open.filter((task) => online || !rulesOf(task).needsConnection);
  const choices = doable.length > 0 ? doable : open;
  return choices.find(({ position }) => position > after) ?? choices[0];
}

/** What the pinned button on a job does, or what stands in its way. */
export function nextStep(job: JobDetail, online = true): NextStep {
  if (job.status === 'completed') return { kind: 'finished' };
  const moveIn = job.tasks.find(isMoveIn);
  if (job.status === 'approved' && moveIn) return { kind: 'move_in', task: moveIn };
  const task = isWorkable(job) ? nextOpenTask(job, undefined, online) : undefined;
  if (task) return { kind: job.status === 'scheduled' ? 'start' : 'continue', task };
  const refusal = submitRefusal(job);
  return refusal ? { kind: 'wait', reason: refusal.message } : { kind: 'submit' };
}
