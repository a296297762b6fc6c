import type { JobDetail } from '@smart-home/domain/schemas/job';
import { sync } from './device';
import { signedOut } from './sync/requestError';
import type { MemberSync } from './sync/memberSync';

export function memberSync(): MemberSync {
  const current = sync.forMember();
  if (!current) throw signedOut();
  return current;
}

export const syncNow: () => Promise<void> = sync.run;
export const serverNow: () => number = sync.serverNow;

/** Never rejects: the copy on the phone stays until a later sync gets through. */
export async function refreshJob(jobId: string): Promise<void> {
  await Promise.allSettled([sync.forMember()?.refresh(jobId)]);
}

export function storeJob(job: JobDetail): void {
  sync.forMember()?.storeJob(job);
}

export function currentJob(jobId: string): JobDetail | undefined {
  return sync.store.getState().jobs[jobId];
}

export const startJob: MemberSync['startJob'] = (...args) => memberSync().startJob(...args);
export const submitJob: MemberSync['submitJob'] = (...args) => memberSync().submitJob(...args);
export const editTask: MemberSync['editTask'] = (...args) => memberSync().editTask(...args);
export const removePhoto: MemberSync['removePhoto'] = (...args) => memberSync().removePhoto(...args);
export const logTroubleshooting: MemberSync['logTroubleshooting'] = (...args) =>
  memberSync().logTroubleshooting(...args);
export const holdJob: MemberSync['holdJob'] = (...args) => memberSync().holdJob(...args);
export const askRedo: MemberSync['askRedo'] = (...args) => memberSync().askRedo(...args);
export const undo: MemberSync['undo'] = (...args) => memberSync().undo(...args);
