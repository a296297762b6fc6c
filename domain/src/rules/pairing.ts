import isEqual from 'fast-deep-equal';
import type { JobDetail } from '../schemas/job';
import type { Task } from '../schemas/task';
import { findTask, residentRefusal, startJob, withTask, workRefusal } from './jobs';
import { type Actor, markDone, pairedDevice } from './tasks';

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

/** Whether a change leaves a task no longer waiting for the devices that were scanned for it. */
export function cancelsPairing(before: Task, after: Task | undefined): boolean {
  if (!after || !isEqual(after.config, before.config)) return true;
  if (after.status === 'blocked') return after.blockReason !== before.blockReason;
  return after.status === 'done' && before.status !== 'done';
}

/** What the job has in its unit on the platform and how to take it out, or null when it has nothing there. */
export function tieToPlatform(job: JobDetail): string | null {
  if (residentRefusal(job)) return 'has a move-in. Withdraw that on its move-in task first.';
  if (job.tasks.some(({ pairings }) => pairings.some(({ state }) => state === 'pending'))) {
    return 'is pairing a device. Cancel that first.';
  }
  const served = job.tasks.filter(pairedDevice);
  if (served.some(({ status }) => status === 'done')) {
    return 'has a paired device. Send its task back, then remove it under Devices on the job.';
  }
  const hasDevice = served.length > 0 || job.deviceAlerts.some(({ state }) => state !== 'taken');
  return hasDevice ? 'has a paired device. Remove it under Devices on the job first.' : null;
}
