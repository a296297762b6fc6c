import { findTask } from '@smart-home/domain/rules/jobs';
import type { TaskEditInput } from '@smart-home/domain/edits/task';
import type { TroubleshootLogInput } from '@smart-home/domain/edits/troubleshoot';
import type { Photo } from '@smart-home/domain/schemas/photo';
import type { Context } from './context';
import type { Queue } from './queue';
import { photoIdOf } from './state';

export type TaskChange = Pick<TaskEditInput, 'status' | 'result' | 'blockReason'>;
type PhotoFacts = Pick<Photo, 'takenAt' | 'source' | 'digest'>;

/** What an installer does to a job. Each shows at once, or throws the rule's Refusal. */
export interface Edits extends Pick<Queue, 'undo'> {
  startJob: (jobId: string) => void;
  submitJob: (jobId: string) => void;
  editTask: (jobId: string, taskId: string, change: TaskChange) => void;
  /** Takes over the JPEG at `uri`. */
  addPhoto: (jobId: string, taskId: string, uri: string, facts?: PhotoFacts) => Promise<void>;
  removePhoto: (jobId: string, taskId: string, photoId: string) => void;
  logTroubleshooting: (jobId: string, log: Omit<TroubleshootLogInput, 'id'>) => void;
  /** "Can't do this unit". */
  holdJob: (jobId: string, reason: string) => void;
  askRedo: (jobId: string, taskId: string, reason: string) => void;
}

export function createEdits({ ports, records, serverNow }: Context, queue: Queue): Edits {
  return {
    undo: queue.undo,
    startJob: (jobId) => void queue.add(jobId, { kind: 'start' }),
    submitJob: (jobId) => queue.addUndoable(jobId, { kind: 'submit' }),
    editTask(jobId, taskId, { status, result, blockReason }) {
      // Done vouches for the ticks or text on this screen, not for what another phone wrote meanwhile.
      const shown = status === 'done' ? findTask(queue.jobOf(jobId), taskId).result : null;
      const change = { status, result: result ?? shown ?? undefined, blockReason: blockReason?.trim() };
      const add = status === 'done' ? queue.addUndoable : queue.add;
      add(jobId, { kind: 'task', taskId, ...change });
    },
    async addPhoto(jobId, taskId, uri, facts) {
      const id = ports.newId();
      await ports.photoFiles.keep(id, uri).catch((cause: unknown) => {
        throw new Error('The photo could not be saved: this phone is out of storage. Free some space.', {
          cause,
        });
      });
      try {
        // Only a name: iOS moves the documents folder when the app is updated.
        const localUri = `${id}.jpg`;
        const addedAt = new Date(serverNow()).toISOString();
        queue.add(jobId, { kind: 'addPhoto', id, taskId, takenAt: addedAt, addedAt, localUri, ...facts });
      } catch (error) {
        await ports.photoFiles.remove(id);
        throw error;
      }
    },
    removePhoto(jobId, taskId, id) {
      const uploads = records.queueOf(jobId).filter((queued) => photoIdOf(queued) === id);
      queue.add(jobId, { kind: 'removePhoto', id, taskId }, uploads);
    },
    logTroubleshooting: (jobId, log) =>
      void queue.add(jobId, { ...log, kind: 'troubleshoot', id: ports.newId() }),
    holdJob(jobId, reason) {
      const { scheduledDate } = queue.jobOf(jobId);
      queue.add(jobId, { kind: 'hold', id: ports.newId(), reason: reason.trim(), scheduledDate });
    },
    askRedo(jobId, taskId, reason) {
      queue.add(jobId, { kind: 'askRedo', id: ports.newId(), taskId, reason: reason.trim() });
    },
  };
}
