import { nextStamp } from '@smart-home/domain/rules/edits';
import { findTask } from '@smart-home/domain/rules/jobs';
import { Refusal } from '@smart-home/domain/rules/refusal';
import type { Edit } from '@smart-home/domain/schemas/edit';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Context } from './context';
import type { Sender } from './sender';
import { isEqual } from './share';
import { type Entry, isDone, isDraft, isWaiting, taskIdOf } from './state';
import { applyEntry } from './view';

/** Lets a burst of ticks or keystrokes become one request. */
const DRAFT_DELAY_MS = 300;
/** Lets a tap be painted before its request is made. */
const PAINT_DELAY_MS = 100;

type Unstamped<Each> = Each extends unknown ? Omit<Each, 'reviewRound' | 'updatedAt'> : never;
/** An edit before the queue has given it a stamp and a round. */
export type Intent = Unstamped<Edit>;

export interface Queue {
  view: (jobId: string) => JobDetail;
  /** Checks an edit against the view and queues it, in place of the given entries. Throws a Refusal. */
  add: (jobId: string, intent: Intent, replaced?: Entry[]) => void;
}

export function createQueue(context: Context, sender: Sender): Queue {
  const { ledger, store, device, unsent } = context;

  function view(jobId: string): JobDetail {
    const job = context.isOpen() ? store.getState().jobs[jobId] : undefined;
    if (!job) throw new Refusal('not_found', 'This job is no longer on this phone');
    return job;
  }

  function stamped(job: JobDetail, intent: Intent, now: number): Edit {
    if (intent.kind === 'troubleshoot') return intent;
    const { reviewRound } = job;
    if (intent.kind !== 'task') return { ...intent, reviewRound };
    return { ...intent, reviewRound, updatedAt: nextStamp(findTask(job, intent.taskId), now) };
  }

  function entryFor(job: JobDetail, intent: Intent): Entry {
    const now = context.serverNow();
    const edit = stamped(job, intent, now);
    return {
      id: context.ports.newId(),
      order: Math.max(now, (store.getState().entries.at(-1)?.order ?? 0) + 1),
      jobId: job.id,
      edit,
      madeAt: edit.kind === 'task' ? edit.updatedAt : new Date(now).toISOString(),
      unitLabel: job.unitLabel,
      taskTitle: job.tasks.find(({ id }) => id === taskIdOf(edit))?.title,
    };
  }

  /** The draft that a new one was typed on top of, if the server cannot have seen it. */
  function overwrittenDraft(job: JobDetail, last: Entry | undefined): Entry[] {
    if (last?.edit.kind !== 'task' || !isDraft(last.edit) || !unsent.has(last.id)) return [];
    return isEqual(findTask(job, last.edit.taskId).result, last.edit.result) ? [last] : [];
  }

  return {
    view,
    add(jobId, intent, replaced = []) {
      const job = view(jobId);
      const entry = entryFor(job, intent);
      const { edit } = entry;
      if (isEqual(job, applyEntry(job, entry, context.member))) {
        return ledger.change({ dropEntries: replaced });
      }
      const { online, saveState } = device.getState();
      const earlier = ledger
        .entriesOf(jobId)
        .filter((other) => isWaiting(other) && taskIdOf(other.edit) === taskIdOf(edit));
      if (online && isDone(edit) && earlier.some((other) => other.edit.kind === 'addPhoto')) {
        entry.expectsUploads = true;
      }
      const dropEntries = [...replaced, ...(isDraft(edit) ? overwrittenDraft(job, earlier.at(-1)) : [])];
      for (const { id } of dropEntries) unsent.delete(id);
      unsent.add(entry.id);
      if (saveState === 'saved') device.setState({ saveState: 'saving' });
      ledger.change({ entries: [entry], dropEntries });
      if (online) sender.schedule(jobId, isDraft(edit) ? DRAFT_DELAY_MS : PAINT_DELAY_MS);
    },
  };
}
