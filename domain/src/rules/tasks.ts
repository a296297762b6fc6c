import type { Pairing } from '../schemas/pairing';
import type { Photo, Task, TaskStatus } from '../schemas/task';
import { DEFAULT_MAX_PHOTOS, DEFAULT_MIN_PHOTOS } from './limits';
import { countOf } from './wording';

export function photoRange(task: Pick<Task, 'config'>): { min: number; max: number } {
  return {
    min: task.config.minPhotos ?? DEFAULT_MIN_PHOTOS,
    max: task.config.maxPhotos ?? DEFAULT_MAX_PHOTOS,
  };
}

/** A photo is evidence once its file exists: on the server, or on this phone and queued. */
export function hasFile(photo: Photo): boolean {
  return photo.uploadState === 'uploaded' || photo.localUri !== undefined;
}

/** One flag for each checklist item. */
export function ticks(task: Pick<Task, 'config' | 'result'>): boolean[] {
  return (task.config.items ?? []).map((_, index) => task.result?.checked?.[index] === true);
}

export function pairedDevice(task: Pick<Task, 'pairings'>): Pairing | undefined {
  return task.pairings.filter((pairing) => pairing.state === 'paired').at(-1);
}

/** The status that a task returns to when it is resumed or reopened. */
export function openStatus(task: Pick<Task, 'qaComment'>): TaskStatus {
  return task.qaComment === null ? 'todo' : 'rejected';
}

export function hasWork(task: Task): boolean {
  return (
    task.status !== 'todo' ||
    ticks(task).includes(true) ||
    Boolean(task.result?.text) ||
    task.photos.length + task.pairings.length + task.troubleshootLogs.length > 0
  );
}

/** What keeps the installer's Done from being accepted, or null when nothing does. */
export function doneProblem(task: Task): string | null {
  const hasText = Boolean(task.result?.text?.trim());
  switch (task.type) {
    case 'checklist': {
      const left = ticks(task).filter((ticked) => !ticked).length;
      return left === 0 ? null : `Tick every item first: ${left} left`;
    }
    case 'note':
      return hasText ? null : 'Write the note first';
    case 'photo': {
      const { min } = photoRange(task);
      const held = task.photos.filter(hasFile).length;
      return held >= min ? null : `Add at least ${countOf(min, 'photo')}: ${min - held} more needed`;
    }
    case 'pairing':
      if (!pairedDevice(task)) return 'Pair the device first';
      return hasText ? null : 'Say what you fixed, or pair the device again';
    case 'move_in':
      return 'Move the resident in to finish this task';
  }
}

/** Who is acting, and when. */
export interface Actor {
  memberId: string;
  memberName: string;
  now: string;
}

export function markDone(task: Task, actor: Actor, updatedAt: string = actor.now): Task {
  return {
    ...task,
    status: 'done',
    blockReason: null,
    completedBy: actor.memberId,
    completedByName: actor.memberName,
    completedAt: updatedAt,
    updatedAt,
  };
}

export function reopen(task: Task, now: string): Task {
  return {
    ...task,
    status: openStatus(task),
    verdict: task.qaComment === null ? null : 'rejected',
    blockReason: null,
    completedBy: null,
    completedByName: null,
    completedAt: null,
    updatedAt: now,
  };
}
