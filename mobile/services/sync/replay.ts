import type { AddPhotoEdit } from '@smart-home/domain/edits/addPhoto';
import { applyEdit } from '@smart-home/domain/edits/edit';
import { withTask, workRefusal } from '@smart-home/domain/rules/jobs';
import { Refusal } from '@smart-home/domain/rules/refusal';
import type { Member } from '@smart-home/domain/schemas/account';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Photo } from '@smart-home/domain/schemas/photo';
import { type QueuedEdit, isWaiting } from './state';

export function applyQueued(job: JobDetail, { edit, madeAt }: QueuedEdit, member: Member): JobDetail {
  return applyEdit(job, edit, { memberId: member.id, memberName: member.displayName, now: madeAt });
}

/** The server's copy of a job with that job's waiting edits on top. */
export function withQueuedEdits(copy: JobDetail, queue: QueuedEdit[], member: Member): JobDetail {
  const replayed = queue.filter(isWaiting).reduce((job, queued) => {
    try {
      return applyQueued(job, queued, member);
    } catch (error) {
      // The copy holds this edit already, or has moved past it. The server will say which.
      if (error instanceof Refusal) return job;
      throw error;
    }
  }, copy);
  return queue.reduce(withFailedPhoto, replayed);
}

/** A refused photo keeps its tile while the task is open. With no `localUri` it is not counted as evidence. */
function withFailedPhoto(job: JobDetail, { edit, setAside }: QueuedEdit): JobDetail {
  if (!setAside || edit.kind !== 'addPhoto') return job;
  const task = job.tasks.find(({ id }) => id === edit.taskId);
  if (!task || workRefusal(job, task)) return job;
  return withTask(job, {
    ...task,
    photos: [...task.photos.filter(({ id }) => id !== edit.id), failedPhoto(edit)],
  });
}

export function failedPhoto({ id, taskId, takenAt }: AddPhotoEdit): Photo {
  return { id, taskId, takenAt, storageKey: id, uploadState: 'failed' };
}
