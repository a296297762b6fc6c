import { hasStarted, isWorkable } from '@smart-home/domain/rules/jobs';
import { openStatus, pairedDevice } from '@smart-home/domain/rules/tasks';
import type { TaskEdit } from '@smart-home/domain/schemas/edit';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import { isEqual } from './share';
import { type QueuedEdit, isDone, type Reason, taskIdOf } from './state';

export const PHOTO_LOST: Reason = {
  code: 'photo_lost',
  message: 'A photo is no longer on this phone. Take it again.',
};
export const JOB_REASSIGNED: Reason = {
  code: 'job_reassigned',
  message: 'Not allowed: this job is no longer assigned to you',
};
export const JOB_DELETED: Reason = { code: 'job_deleted', message: 'A manager deleted this job' };

/** Whether the server's copy leaves a refused edit nothing to do, so that nobody need hear of it. */
export function isAlreadySo(job: JobDetail, { edit, setAside }: QueuedEdit): boolean {
  if (edit.kind === 'start') return hasStarted(job);
  if (edit.kind === 'submit') return hasStarted(job) && !isWorkable(job);
  const task = job.tasks.find(({ id }) => id === edit.taskId);
  if (!task) return edit.kind === 'removePhoto';
  switch (edit.kind) {
    case 'task':
      return holds(task, edit) || (task.status === 'done' && isPaired(task));
    case 'addPhoto': {
      const retaken = setAside?.code === PHOTO_LOST.code && task.status === 'done';
      return retaken || isUploaded(job, edit.id);
    }
    case 'removePhoto':
      return task.photos.every(({ id }) => id !== edit.id);
    case 'troubleshoot':
      return task.troubleshootLogs.some(({ id }) => id === edit.id);
  }
}

export function isUploaded(job: JobDetail, photoId: string): boolean {
  return job.tasks.some(({ photos }) =>
    photos.some(({ id, uploadState }) => id === photoId && uploadState === 'uploaded'),
  );
}

function holds(task: Task, { status, result, blockReason }: TaskEdit): boolean {
  return (
    (!status || task.status === (status === 'todo' ? openStatus(task) : status)) &&
    (!result || isEqual(task.result, result)) &&
    (!blockReason || task.blockReason === blockReason)
  );
}

/** The platform’s success supersedes any edit of its task. */
function isPaired(task: Task): boolean {
  return pairedDevice(task) !== undefined;
}

/** What must not go out once an edit is refused: a photo takes its task's Done along, and either the Submit. */
export function dependents({ edit }: QueuedEdit, waiting: QueuedEdit[]): QueuedEdit[] {
  const isPhoto = edit.kind === 'addPhoto';
  if (!isPhoto && !isDone(edit)) return [];
  return waiting.filter(
    (later) =>
      later.edit.kind === 'submit' || (isPhoto && isDone(later.edit) && taskIdOf(later.edit) === edit.taskId),
  );
}
