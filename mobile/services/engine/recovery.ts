import { Refusal } from '@smart-home/domain/rules/refusal';
import type { Context } from './context';
import type { Puller } from './pull';
import type { Queue } from './queue';
import { PHOTO_LOST } from './refusals';
import { hasStatus } from './requestError';
import type { Entry } from './state';

/** The installer's answers to work that did not go through. */
export interface Recovery {
  /** Queues a job's set-aside work again, with new stamps and the current round. Rejects with what stops it. */
  retry: (jobId: string) => Promise<void>;
  discard: (jobId: string) => void;
  /** Accepts that finished tasks' photos are still on the phone. */
  acknowledgeUploads: () => void;
}

export function createRecovery({ ledger, store }: Context, queue: Queue, { refresh }: Puller): Recovery {
  const setAsideOf = (jobId: string): Entry[] => ledger.entriesOf(jobId).filter(({ setAside }) => setAside);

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
      for (const entry of setAsideOf(jobId)) {
        if (entry.setAside?.code === PHOTO_LOST.code) continue;
        const refusal = attempt(() => queue.add(jobId, entry.edit, [entry]));
        if (!refusal) continue;
        ledger.change({
          entries: [{ ...entry, setAside: { code: refusal.code, message: refusal.message } }],
        });
      }
      if (setAsideOf(jobId).length > 0)
        throw new Error('This work still cannot be sent, for the reason above');
    },
    discard(jobId) {
      const dropEntries = setAsideOf(jobId);
      const known = ledger.copies.get(jobId)?.tasks.flatMap(({ photos }) => photos) ?? [];
      ledger.change({ dropEntries });
      // A photo that was announced and never sent would go on taking up one of its task's places.
      for (const { id, taskId } of known) {
        const discarded = dropEntries.some(({ edit }) => edit.kind === 'addPhoto' && edit.id === id);
        if (discarded) attempt(() => queue.add(jobId, { kind: 'removePhoto', id, taskId }));
      }
    },
    acknowledgeUploads() {
      const expecting = store.getState().entries.filter(({ expectsUploads }) => expectsUploads);
      ledger.change({ entries: expecting.map((entry) => ({ ...entry, expectsUploads: false })) });
    },
  };
}
