import type { JobDetail } from '@smart-home/domain/schemas/job';
import { engine } from './device';
import { signedOut } from './engine/requestError';
import type { Workspace } from './engine/workspace';

export function workspace(): Workspace {
  const current = engine.workspace();
  if (!current) throw signedOut();
  return current;
}

export const syncNow: () => Promise<void> = engine.sync;
export const serverNow: () => number = engine.serverNow;

/** Never rejects: the copy on the phone stays until a later sync gets through. */
export async function refreshJob(jobId: string): Promise<void> {
  await Promise.allSettled([engine.workspace()?.refresh(jobId)]);
}

export function storeJob(job: JobDetail): void {
  engine.workspace()?.storeJob(job);
}

export function currentJob(jobId: string): JobDetail | undefined {
  return engine.work.getState().jobs[jobId];
}

export const startJob: Workspace['startJob'] = (...args) => workspace().startJob(...args);
export const submitJob: Workspace['submitJob'] = (...args) => workspace().submitJob(...args);
export const editTask: Workspace['editTask'] = (...args) => workspace().editTask(...args);
export const removePhoto: Workspace['removePhoto'] = (...args) => workspace().removePhoto(...args);
export const logTroubleshooting: Workspace['logTroubleshooting'] = (...args) =>
  workspace().logTroubleshooting(...args);
