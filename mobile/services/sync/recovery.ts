import { Refusal } from '@smart-home/domain/rules/refusal';
import type { Context } from './context';
import type { Puller } from './pull';
import type { Queue } from './queue';
import { PHOTO_LOST } from './refusals';
import { hasStatus } from './requestError';
import type { QueuedEdit } from './state';

/** The installer's answers to work that did not go through. */
export interface Recovery {
  /** Queues a job's set-aside work again, with new stamps and the current round. Rejects with what stops it. */
  retry: (jobId: string) => Promise<void>;
  discard: (jobId: string) => void;
  /** Accepts that finished tasks' photos are still on the phone. */
  acknowledgeUploads: () => void;
}

export function createRecovery({ records, store }: Context, queue: Queue, { refresh }: Puller): Recovery {
  const setAsideOf = (jobId: string): QueuedEdit[] =>
    records.queueOf(jobId).filter(({ setAside }) => setAside);

  /** Returns the rule's refusal, if there is one. */
  function attempt(action: () => void): Refusal | undefined {
    try {
      action();
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  return {
    async retry(jobId) {
      await refresh(jobId).catch((error: unknown) => {
        if (!hasStatus(error, 403, 404)) throw error;
        throw new Error(error.status === 403 ? 'Ask a manager for this job back first' : 'This job is gone');
      });
      for (const queued of setAsideOf(jobId)) {
        if (queued.setAside?.code === PHOTO_LOST.code) continue;
        const refusal = attempt(() => queue.add(jobId, queued.edit, [queued]));
        if (!refusal) continue;
        records.change({
          queue: [{ ...queued, setAside: { code: refusal.code, message: refusal.message } }],
        });
      }
      if (setAsideOf(jobId).length > 0)
        throw new Error('This work still cannot be sent, for the reason above');
    },
    discard(jobId) {
      const dropEdits = setAsideOf(jobId);
      const known = records.cache.get(jobId)?.tasks.flatMap(({ photos }) => photos) ?? [];
      records.change({ dropEdits });
      // A photo that was announced and never sent would go on taking up one of its task's places.
      for (const { id, taskId } of known) {
        const discarded = dropEdits.some(({ edit }) => edit.kind === 'addPhoto' && edit.id === id);
        if (discarded) attempt(() => queue.add(jobId, { kind: 'removePhoto', id, taskId }));
      }
    },
    acknowledgeUploads() {
      const expecting = store.getState().queue.filter(({ expectsUploads }) => expectsUploads);
      records.change({ queue: expecting.map((queued) => ({ ...queued, expectsUploads: false })) });
    },
  };
}
