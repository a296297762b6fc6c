import { pairedDevice } from '@smart-home/domain/rules/tasks';
import { isDraft } from '@smart-home/domain/edits/task';
import { MOST_RECEIPTS } from '@smart-home/domain/rules/offline';
import { isMoveIn } from '@smart-home/domain/rules/taskTypes';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import { photoIdOf, type QueuedEdit } from './state';

/** The server remembers an edit's key for 30 days. */
const KEPT_MS = 14 * 86_400_000;
const SPOT_CHECKS = 3;

/** Work that the server has taken. If it later does not know the id, it was restored from a backup. */
export interface Receipt {
  queued: QueuedEdit;
  sentAt: number;
  /** The server has vouched for it since. */
  checked?: boolean;
  /** A pairing or a move-in. The server forgets one with its task, which no backup need explain. */
  online?: boolean;
}

/** What the server is asked about. A backup made between a photo's two calls knows its edit, but has no file. */
export const askedIdOf = ({ queued }: Receipt): string => photoIdOf(queued) ?? queued.id;

export const isCurrent = ({ sentAt }: Receipt, now: number): boolean => now - sentAt < KEPT_MS;

/** The receipts, newest first, once another has come. It replaces those whose work it replaced. */
export function withReceipt(receipts: Receipt[], added: Receipt): Receipt[] {
  const { id, edit } = added.queued;
  const isReplaced = ({ queued }: Receipt): boolean =>
    queued.id === id ||
    (edit.kind === 'removePhoto' && photoIdOf(queued) === edit.id) ||
    (edit.kind === 'task' && !!edit.result && isDraft(queued.edit) && queued.edit.taskId === edit.taskId);
  const others = receipts.filter((other) => isCurrent(other, added.sentAt) && !isReplaced(other));
  return [added, ...others].sort((a, b) => b.sentAt - a.sentAt).slice(0, MOST_RECEIPTS);
}

/**
 * A restore loses the newest work, so the newest checked receipts speak for all that are older. A few are asked
 * about, of each sort, as a lost reply or another phone's pairing is noted later than it happened.
 */
export function toCheck(receipts: Receipt[]): Receipt[] {
  const newest = (online: boolean): Receipt[] =>
    receipts.filter((receipt) => receipt.checked && !!receipt.online === online).slice(0, SPOT_CHECKS);
  return [...receipts.filter(({ checked }) => !checked), ...newest(false), ...newest(true)].slice(
    0,
    MOST_RECEIPTS,
  );
}

/** The member's new pairings and move-ins, which never pass through the queue, each as its task's Done. */
export function finishedOnline(before: JobDetail, job: JobDetail, memberId: string): QueuedEdit[] {
  const earlier = new Set(before.tasks.map((task) => proofOf(before, task)));
  return job.tasks.flatMap((task) => {
    const id = proofOf(job, task);
    if (!id || earlier.has(id) || task.completedBy !== memberId) return [];
    const { id: taskId, title: taskTitle, updatedAt } = task;
    const edit = { kind: 'task', taskId, status: 'done', updatedAt, reviewRound: job.reviewRound } as const;
    const { id: jobId, unitLabel } = job;
    return { id, order: Date.parse(updatedAt), jobId, edit, madeAt: updatedAt, unitLabel, taskTitle };
  });
}

function proofOf({ moveIn }: JobDetail, task: Task): string | undefined {
  if (isMoveIn(task)) return moveIn?.state === 'done' ? moveIn.id : undefined;
  return pairedDevice(task)?.id;
}
