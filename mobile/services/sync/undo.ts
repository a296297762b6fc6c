import { kindOf } from '@smart-home/domain/edits/edit';
import type { Context } from './context';
import { isWaiting, type QueuedEdit } from './state';

export const UNDO_MS = 5_000;

/** Keeps a Done or a Submit on the phone for a moment. The edit itself is saved already. */
export interface Holds {
  hold: (queued: QueuedEdit) => void;
  isHeld: (queued: QueuedEdit) => boolean;
  releaseAll: () => void;
  /** Takes a held edit and what needs it out of the hold, for the caller to drop. Empty when it is too late. */
  withdraw: (editId: string) => QueuedEdit[];
}

export function createHolds(
  { ports, store, device, isOpen }: Context,
  onRelease: (jobId: string) => void,
): Holds {
  const timers = new Map<string, () => void>();

  function release(editId: string): void {
    timers.get(editId)?.();
    if (timers.delete(editId) && isOpen()) store.setState({ undoable: [...timers.keys()] });
  }

  return {
    isHeld: ({ id }) => timers.has(id),
    releaseAll: () => [...timers.keys()].forEach(release),
    hold({ id, jobId }) {
      if (device.getState().inBackground) return;
      const expire = (): void => {
        release(id);
        onRelease(jobId);
      };
      timers.set(id, ports.later(expire, UNDO_MS));
      store.setState({ undoable: [...timers.keys()] });
    },
    withdraw(editId) {
      const waiting = store.getState().queue.filter(isWaiting);
      const held = waiting.find(({ id }) => id === editId && timers.has(id));
      if (!held) return [];
      const needsIt = ({ jobId, order, edit }: QueuedEdit): boolean =>
        jobId === held.jobId && order > held.order && !!kindOf(held.edit).isNeededBy?.(held.edit, edit);
      const withdrawn = [held, ...waiting.filter(needsIt)];
      for (const { id } of withdrawn) release(id);
      return withdrawn;
    },
  };
}
