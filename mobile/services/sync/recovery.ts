import { kindOf } from '@smart-home/domain/edits/edit';
import type { Content } from '@smart-home/domain/edits/kind';
import { Refusal } from '@smart-home/domain/rules/refusal';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import isEqual from 'fast-deep-equal';
import type { Context } from './context';
import type { Puller } from './pull';
import type { Queue } from './queue';
import { PHOTO_LOST } from './refusals';
import { hasStatus } from './requestError';
import { partOf, photoIdOf, type QueuedEdit } from './state';

/** The installer's answers to work that did not go through. `part` is a task's id, or WHOLE_JOB for a Submit. */
export interface Recovery {
  /**
   * Queues set-aside work again, task by task, with new stamps and the current round. A task that holds other
   * work is left alone, unless the installer has seen that work and is `replacing` it. Gives how many edits went.
   */
  retry: (jobId: string, only?: { part: string; replacing?: Content }) => Promise<number>;
  discard: (jobId: string, part?: string) => void;
  /** Gives a task's set-aside photos to another task of the job. Throws a Refusal when that one is full. */
  movePhotos: (jobId: string, part: string, toTaskId: string) => Promise<void>;
  /** Accepts that finished tasks' photos are still on the phone. */
  acknowledgeUploads: () => void;
}

/** What a task holds now, if sending its set-aside edits would replace that. */
export function workReplacedBy(job: JobDetail, edits: QueuedEdit[]): Content | undefined {
  return edits.map(({ edit }) => kindOf(edit).replaces?.(job, edit)).find(Boolean);
}

export function createRecovery(
  { ports, records, store }: Context,
  queue: Queue,
  { refresh }: Puller,
): Recovery {
  const setAsideOf = (jobId: string, part?: string): QueuedEdit[] =>
    records.queueOf(jobId).filter((queued) => queued.setAside && (!part || partOf(queued) === part));

  /** Returns the rule's refusal, if there is one. */
  function attempt(action: () => void): Refusal | undefined {
    try {
      action();
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  function requeue(queued: QueuedEdit): boolean {
    const { jobId, edit } = queued;
    const refusal = attempt(() => queue.add(jobId, edit, [queued]));
    if (!refusal) return true;
    // Such as the second of two Submits.
    const isQueuedTwice = kindOf(edit).isAlreadySo(queue.jobOf(jobId), edit);
    const setAside = { code: refusal.code, message: refusal.message };
    records.change(isQueuedTwice ? { dropEdits: [queued] } : { queue: [{ ...queued, setAside }] });
    return isQueuedTwice;
  }

  return {
    async retry(jobId, only) {
      await refresh(jobId).catch((error: unknown) => {
        if (!hasStatus(error, 403, 404)) throw error;
        throw new Error(error.status === 403 ? 'Ask a manager for this job back first' : 'This job is gone');
      });
      const job = queue.jobOf(jobId);
      const edits = setAsideOf(jobId, only?.part).filter(
        ({ setAside }) => setAside?.code !== PHOTO_LOST.code,
      );
      const undecided = edits.filter((queued) => {
        const replaced = workReplacedBy(job, setAsideOf(jobId, partOf(queued)));
        return replaced && !isEqual(replaced, only?.replacing);
      });
      const waitsForAnswer = (queued: QueuedEdit): boolean =>
        undecided.some(
          (other) => other === queued || kindOf(other.edit).isNeededBy?.(other.edit, queued.edit),
        );
      return edits.filter((queued) => !waitsForAnswer(queued)).filter(requeue).length;
    },
    discard(jobId, part) {
      const dropEdits = setAsideOf(jobId, part);
      const known = records.cache.get(jobId)?.tasks.flatMap(({ photos }) => photos) ?? [];
      records.change({ dropEdits });
      // A photo that was announced and never sent would go on taking up one of its task's places.
      for (const { id, taskId } of known) {
        const discarded = dropEdits.some((queued) => photoIdOf(queued) === id);
        if (discarded) attempt(() => queue.add(jobId, { kind: 'removePhoto', id, taskId }));
      }
    },
    async movePhotos(jobId, part, taskId) {
      for (const queued of setAsideOf(jobId, part)) {
        const { edit } = queued;
        if (edit.kind !== 'addPhoto' || !(await ports.photoFiles.has(edit.id))) continue;
        // The server may know the old id as the other task's.
        const id = ports.newId();
        await ports.photoFiles.copy(edit.id, id);
        const refusal = attempt(() =>
          queue.add(jobId, { ...edit, id, taskId, localUri: `${id}.jpg` }, [queued]),
        );
        if (!refusal) continue;
        await ports.photoFiles.remove(id);
        throw refusal;
      }
    },
    acknowledgeUploads() {
      const expecting = store.getState().queue.filter(({ expectsUploads }) => expectsUploads);
      records.change({ queue: expecting.map((queued) => ({ ...queued, expectsUploads: false })) });
    },
  };
}
