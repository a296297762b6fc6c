import { kindOf, taskIdOf } from '@smart-home/domain/edits/edit';
import { isDraft } from '@smart-home/domain/edits/task';
import { taskIn } from '@smart-home/domain/rules/jobs';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { QueuedEdit, Reason } from './state';

export const PHOTO_LOST: Reason = {
  code: 'photo_lost',
  message: 'A photo is no longer on this phone. Take it again.',
};
export const JOB_REASSIGNED: Reason = {
  code: 'job_reassigned',
  message: 'Not allowed: this job is no longer assigned to you',
};
export const JOB_DELETED: Reason = { code: 'job_deleted', message: 'A manager deleted this job' };
export const SERVER_RESTORED: Reason = {
  code: 'server_restored',
  message: 'The server was restored from a backup, and lost this work',
};

/** Whether the server's copy leaves a refused edit nothing to do, so that nobody need hear of it. */
export function isAlreadySo(job: JobDetail, queued: QueuedEdit, queue: QueuedEdit[]): boolean {
  if (queue.some((earlier) => takesBack(queued, earlier))) return false;
  const { edit, setAside } = queued;
  const retaken = setAside?.code === PHOTO_LOST.code && taskIn(job, taskIdOf(edit))?.status === 'done';
  return retaken || kindOf(edit).isAlreadySo(job, edit);
}

/** A Resume or an untick stays with the edit that it took back, or Retry would send that one alone. */
function takesBack({ edit, order }: QueuedEdit, earlier: QueuedEdit): boolean {
  if (edit.kind !== 'task' || earlier.edit.kind !== 'task') return false;
  if (earlier.order >= order || earlier.edit.taskId !== edit.taskId) return false;
  if (edit.status === 'todo') return earlier.edit.status === 'blocked';
  return isDraft(edit) && !!edit.result?.checked && !!earlier.edit.result;
}
