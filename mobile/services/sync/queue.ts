import { type Intent, kindOf, taskIdOf } from '@smart-home/domain/edits/edit';
import { isDone, isDraft } from '@smart-home/domain/edits/task';
import { findTask, taskIn } from '@smart-home/domain/rules/jobs';
import { Refusal } from '@smart-home/domain/rules/refusal';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import isEqual from 'fast-deep-equal';
import type { Context } from './context';
import { applyQueued, withQueuedEdits } from './replay';
import type { Sender } from './sender';
import { isWaiting, type QueuedEdit } from './state';

/** Lets a burst of ticks or keystrokes become one request. */
const DRAFT_DELAY_MS = 300;
/** Lets a tap be painted before its request is made. */
const PAINT_DELAY_MS = 100;

export interface Queue {
  /** The job as screens show it. */
  jobOf: (jobId: string) => JobDetail;
  /** Checks an edit against the job and queues it, in place of the given ones. Throws a Refusal. */
  add: (jobId: string, intent: Intent, replaced?: QueuedEdit[]) => QueuedEdit | undefined;
  /** Like `add`, but the edit stays on the phone for a moment, for `undo`. */
  addUndoable: (jobId: string, intent: Intent) => void;
  /** Takes back an edit whose id is in the store's `undoable`. False when it is too late. */
  undo: (editId: string) => boolean;
}

export function createQueue(context: Context, sender: Sender): Queue {
  const { records, store, device, unsent } = context;

  function jobOf(jobId: string): JobDetail {
    const job = context.isOpen() ? store.getState().jobs[jobId] : undefined;
    if (!job) throw new Refusal('not_found', 'This job is no longer on this phone');
    return job;
  }

  function toQueued(job: JobDetail, intent: Intent): QueuedEdit {
    const now = context.serverNow();
    const edit = kindOf(intent).stamp(intent, job, now);
    return {
      id: context.ports.newId(),
      order: Math.max(now, (store.getState().queue.at(-1)?.order ?? 0) + 1),
      jobId: job.id,
      edit,
      madeAt: 'updatedAt' in edit ? edit.updatedAt : new Date(now).toISOString(),
      unitLabel: job.unitLabel,
      taskTitle: job.tasks.find(({ id }) => id === taskIdOf(edit))?.title,
    };
  }

  /** The draft that a new one was typed on top of, if the server cannot have seen it. */
  function overwrittenDraft(job: JobDetail, last: QueuedEdit | undefined): QueuedEdit[] {
    if (!last || !isDraft(last.edit) || !unsent.has(last.id)) return [];
    return isEqual(findTask(job, last.edit.taskId).result, last.edit.result) ? [last] : [];
  }

  function add(jobId: string, intent: Intent, replaced: QueuedEdit[] = []): QueuedEdit | undefined {
    const job = jobOf(jobId);
    const queued = toQueued(job, intent);
    const { edit } = queued;
    if (isEqual(job, applyQueued(job, queued, context.member))) {
      records.change({ dropEdits: replaced });
      return undefined;
    }
    const { online, saveState } = device.getState();
    const earlier = records
      .queueOf(jobId)
      .filter((other) => isWaiting(other) && taskIdOf(other.edit) === taskIdOf(edit));
    if (online && isDone(edit) && earlier.some((other) => other.edit.kind === 'addPhoto')) {
      queued.expectsUploads = true;
    }
    const dropEdits = [...replaced, ...(isDraft(edit) ? overwrittenDraft(job, earlier.at(-1)) : [])];
    for (const { id } of dropEdits) unsent.delete(id);
    unsent.add(queued.id);
    if (saveState === 'saved') device.setState({ saveState: 'saving' });
    records.change({ queue: [queued], dropEdits });
    sender.schedule(jobId, isDraft(edit) ? DRAFT_DELAY_MS : PAINT_DELAY_MS);
    return queued;
  }

  /** The ticks or text that came only with a Done, as a draft to stand in its place. */
  function draftLeftBy(done: QueuedEdit): QueuedEdit[] {
    const { jobId, edit } = done;
    if (!isDone(edit) || !edit.result) return [];
    const copy = records.cache.get(jobId);
    const earlier = records.queueOf(jobId).filter(({ order }) => order < done.order);
    const before = copy && taskIn(withQueuedEdits(copy, earlier, context.member), edit.taskId);
    if (isEqual(before?.result, edit.result)) return [];
    return [
      { ...done, id: context.ports.newId(), edit: { ...edit, status: undefined }, expectsUploads: false },
    ];
  }

  return {
    jobOf,
    add,
    addUndoable(jobId, intent) {
      const queued = add(jobId, intent);
      if (queued) sender.hold(queued);
    },
    undo(editId) {
      const dropEdits = sender.withdraw(editId);
      const [held] = dropEdits;
      if (!held) return false;
      records.change({ queue: draftLeftBy(held), dropEdits });
      sender.schedule(held.jobId, DRAFT_DELAY_MS);
      return true;
    },
  };
}
