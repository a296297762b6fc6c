import type { Pairing } from '../schemas/pairing';
import type { Photo } from '../schemas/photo';
import type { Task, TaskOf, TaskStatus } from '../schemas/task';

/** A photo is evidence once its file exists: on the server, or on this phone and queued. */
export function hasFile(photo: Photo): boolean {
  return photo.uploadState === 'uploaded' || photo.localUri !== undefined;
}

/** One flag for each checklist item. */
export function ticks(task: Pick<TaskOf<'checklist'>, 'config' | 'result'>): boolean[] {
  return task.config.items.map((_, index) => task.result?.checked?.[index] === true);
}

/** Ticks made against one list of items, as they stand in another. A tick stays with its item's text. */
export function carriedTicks(checked: boolean[], from: string[], to: string[]): boolean[] {
  const unused = from.map((item, index) => ({ item, ticked: checked[index] === true }));
  return to.map((item) => {
    const index = unused.findIndex((each) => each.item === item);
    return index >= 0 && unused.splice(index, 1)[0]?.ticked === true;
  });
}

/** The task's successful pairings, those whose device has since left included. */
export function devicesOf(task: Pick<Task, 'pairings'>): Pairing[] {
  return task.pairings.filter(
    ({ state, cause }) => state === 'paired' || cause === 'moved_away' || cause === 'removed',
  );
}

/** The device that the task has now. When that leaves, one that it replaced does not count again. */
export function pairedDevice(task: Pick<Task, 'pairings'>): Pairing | undefined {
  const latest = devicesOf(task).at(-1);
  return latest?.state === 'paired' ? latest : undefined;
}

/** The status that a task returns to when it is resumed or reopened. */
export function openStatus(task: Pick<Task, 'qaComment'>): TaskStatus {
  return task.qaComment === null ? 'todo' : 'rejected';
}

export function hasWork(task: Task): boolean {
  return (
    task.status !== 'todo' ||
    Boolean(task.result?.checked?.includes(true) || task.result?.text) ||
    task.photos.length + task.pairings.length + task.troubleshootLogs.length > 0
  );
}

/** Who is acting, and when. */
export interface Actor {
  memberId: string;
  memberName: string;
  now: string;
}

/** A stamp from the future counts as now, so that a wrong clock cannot lock others out. */
export function notAfter(stamp: string, now: string): string {
  return stamp < now ? stamp : now;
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
    // "What you fixed" speaks of one round. Left in place, it would pass for the next round's answer.
    result: task.type === 'pairing' && task.status === 'done' ? null : task.result,
    verdict: task.qaComment === null ? null : 'rejected',
    blockReason: null,
    waiver: null,
    redoRequest: null,
    completedBy: null,
    completedByName: null,
    completedAt: null,
    updatedAt: now,
  };
}
