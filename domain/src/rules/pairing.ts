import type { JobDetail } from '../schemas/job';
import { findTask, startJob, withTask, workRefusal } from './jobs';
import { type Actor, markDone } from './tasks';

export const DEVICE_CATEGORIES = ['hub', 'lock', 'thermostat', 'switch', 'sensor'] as const;
export const PAIRING_POLL_MS = 3_000;
export const PAIRING_TIMEOUT_MS = 120_000;
export const NO_RESPONSE = 'No response from hub';
export const NOT_LINKED = 'Integration not set up — ask an admin';

/** The platform's success finishes the task, and supersedes any edit of it that is still queued. */
export function completePairing(job: JobDetail, taskId: string, actor: Actor): JobDetail {
  const task = findTask(job, taskId);
  return workRefusal(job, task) ? job : withTask(startJob(job), markDone(task, actor));
}
