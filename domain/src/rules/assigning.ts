import type { Job } from '../schemas/job';
import { hasStarted } from './jobs';
import { Refusal } from './refusal';
import { unitName } from './wording';

export type Assignment = Pick<Job, 'assigneeId' | 'scheduledDate'>;

/**
 * A job that has started keeps its status and its work, whoever it goes to. A completed one is a record of
 * who did the work and when, so it stays as it is.
 */
export function assigned<Item extends Job>(job: Item, to: Assignment): Item {
  if (job.assigneeId === to.assigneeId && job.scheduledDate === to.scheduledDate) return job;
  if (job.status === 'completed') {
    throw new Refusal(
      'wrong_state',
      `${unitName(job.unitLabel)} is completed, so its installer and date cannot change`,
    );
  }
  const planned = to.assigneeId !== null && to.scheduledDate !== null ? 'scheduled' : 'unassigned';
  const hold = job.scheduledDate === to.scheduledDate ? job.hold : null;
  return { ...job, ...to, hold, status: hasStarted(job) ? job.status : planned };
}

/** Unfinished, and nobody on the team has it. The count on Projects is tested against this. */
export function needsInstaller(job: Pick<Job, 'status' | 'assigneeId' | 'needsReassigning'>): boolean {
  return job.status !== 'completed' && (job.assigneeId === null || job.needsReassigning);
}
