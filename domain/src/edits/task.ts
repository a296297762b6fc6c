import isEqual from 'fast-deep-equal';
import { withHistory } from '../rules/history';
import {
  assertCanWork,
  findTask,
  isWorkable,
  residentRefusal,
  startJob,
  taskIn,
  withTask,
} from '../rules/jobs';
import { LIMITS } from '../rules/limits';
import { omit } from '../rules/omit';
import { Refusal } from '../rules/refusal';
import { assertRound } from '../rules/rounds';
import { type Actor, carriedTicks, markDone, notAfter, openStatus, pairedDevice } from '../rules/tasks';
import { doneProblem, rulesOf } from '../rules/taskTypes';
import type { JobDetail } from '../schemas/job';
import type { Task, TaskResult } from '../schemas/task';
import type { Edit } from './edit';
import { type Content, type EditKind, type InputOf, schema } from './kind';

const input = schema(({ z, round, stamp, text, blockReason }) =>
  z.object({
    reviewRound: round,
    updatedAt: stamp,
    /** `todo` resumes a blocked task. Only QA sets `rejected`. */
    status: z.enum(['todo', 'done', 'blocked']).optional(),
    result: z
      .object({ checked: z.array(z.boolean()).max(LIMITS.checklistItems), text: text(LIMITS.note) })
      .partial()
      .optional(),
    /** The checklist items that `checked` was ticked against. Left out, they are the current ones. */
    items: z.array(text(LIMITS.checklistItem)).max(LIMITS.checklistItems).optional(),
    blockReason: blockReason.nullish(),
  }),
);
export type TaskEditInput = InputOf<typeof input>;
export type TaskEdit = { kind: 'task'; taskId: string } & TaskEditInput;

const STATUS_WORDS = { done: 'Done', blocked: 'Blocked', todo: 'Resumed' };

/** A change to a task's ticks, text or status. */
export const task: EditKind<TaskEdit, typeof input> = {
  input,
  stamp(intent, job, now) {
    const seen = findTask(job, intent.taskId);
    const items = seen.type === 'checklist' && intent.result ? { items: seen.config.items } : {};
    return { ...items, ...intent, reviewRound: job.reviewRound, updatedAt: nextStamp(seen, now) };
  },
  apply,
  send: async (edit, { call, held }) =>
    wholeJobOf(await call('PATCH /tasks/:id', { id: edit.taskId, body: omit(edit, 'kind', 'taskId') }), held),
  isAlreadySo(job, edit) {
    const current = taskIn(job, edit.taskId);
    if (!current) return false;
    if (holds(current, edit)) return true;
    // The platform's success supersedes a change of status, but never typed text.
    const isPaired = current.status === 'done' && pairedDevice(current) !== undefined;
    return isPaired && textsOf(edit).every((text) => textsOf(current).includes(text));
  },
  replaces(job, edit) {
    const current = taskIn(job, edit.taskId);
    if (!current || !wouldReplace(current, edit)) return undefined;
    return { texts: textsOf(current), items: itemsOf(current.result, checklistOf(current)) };
  },
  isNeededBy: (edit, later) => isDone(edit) && later.kind === 'submit',
  describe: ({ result, status, blockReason, items, taskId }, job) => ({
    words: [result && (result.checked ? 'Ticks' : 'Note'), status && STATUS_WORDS[status]].flatMap(
      (word) => word ?? [],
    ),
    texts: textsOf({ result, blockReason }),
    // 0.1.0 queued ticks without their items.
    items: itemsOf(result, items ?? checklistOf(job && taskIn(job, taskId))),
  }),
};

export function isDone(edit: Edit): edit is TaskEdit & { status: 'done' } {
  return edit.kind === 'task' && edit.status === 'done';
}

/** Ticks or typing, which come in bursts. */
export function isDraft(edit: Edit): edit is TaskEdit & { status: undefined } {
  return edit.kind === 'task' && edit.status === undefined && edit.blockReason === undefined;
}

/** The stamp for a new edit: the corrected clock, and always later than the version it changes. */
export function nextStamp({ updatedAt }: Pick<Task, 'updatedAt'>, now: number): string {
  return new Date(Math.max(now, Date.parse(updatedAt) + 1)).toISOString();
}

/** A reply lists no tasks when the others are as the phone holds them. */
export function wholeJobOf({ job, ...edited }: Task & { job: JobDetail }, held?: JobDetail): JobDetail {
  if (!held || job?.tasks.length !== 0) return job;
  return { ...job, tasks: held.tasks.map((other) => (other.id === edited.id ? edited : other)) };
}

function apply(job: JobDetail, edit: TaskEdit, actor: Actor): JobDetail {
  const before = findTask(job, edit.taskId);
  assertRound(job, edit.reviewRound, edit.taskId);
  if (edit.updatedAt < before.updatedAt) {
    throw new Refusal('stale_write', 'Someone changed this task after this change was made');
  }
  const given = resultIn(before, edit);
  const result = given ? rulesOf(before).resultFrom(given, before) : before.result;
  const sameResult = isEqual(result, before.result);
  if (before.status === 'done' && edit.status === 'done' && sameResult && isWorkable(job)) return job;
  assertCanWork(job, before);

  const status = edit.status === 'todo' ? openStatus(before) : (edit.status ?? before.status);
  const blockReason = status === 'blocked' ? (edit.blockReason ?? before.blockReason) : null;
  if (status === 'blocked' && !blockReason) throw new Refusal('invalid_input', 'Say why the task is blocked');

  const stamp = notAfter(edit.updatedAt, actor.now);
  const sameReason = blockReason === before.blockReason;
  const moved = (!sameResult || !sameReason || status !== before.status) && stamp > before.updatedAt;
  const changed: Task = {
    ...before,
    result,
    status,
    blockReason,
    updatedAt: moved ? stamp : before.updatedAt,
  };
  if (blockReason && !sameReason) {
    // A blocked task would say that nobody moves in, while the platform is still being asked to.
    const sending = residentRefusal(job);
    if (sending) throw sending;
    const blocked = withTask(startJob(job), changed);
    return withHistory(blocked, { kind: 'blocked', task: before, reason: blockReason, at: stamp }, actor);
  }
  if (status !== 'done') return withTask(startJob(job), changed);

  const problem = doneProblem(changed);
  if (problem) throw new Refusal('task_incomplete', problem);
  return withTask(startJob(job), markDone(changed, actor, changed.updatedAt));
}

/** The edit's ticks or text, fitted to a checklist that a manager has changed since. */
function resultIn(current: Task, { result, items }: TaskEdit): TaskResult | undefined {
  if (current.type !== 'checklist' || !items || !result?.checked) return result;
  return { checked: carriedTicks(result.checked, items, current.config.items) };
}

function holds(current: Task, edit: TaskEdit): boolean {
  const { status, blockReason } = edit;
  const result = resultIn(current, edit);
  return (
    (!status || current.status === (status === 'todo' ? openStatus(current) : status)) &&
    (!result || isEqual(current.result, result)) &&
    (!blockReason || current.blockReason === blockReason)
  );
}

/** Carrying on from what the task holds replaces nothing, unless the task changed after the edit was made. */
function wouldReplace(current: Task, edit: TaskEdit): boolean {
  if (current.blockReason && edit.status && edit.blockReason !== current.blockReason) return true;
  const [mine, theirs] = [resultIn(current, edit), current.result];
  if (!mine || !theirs || isEqual(mine, theirs)) return false;
  const keepsText = (mine.text ?? '').startsWith(theirs.text ?? '');
  const keepsTicks = (theirs.checked ?? []).every((ticked, index) => !ticked || mine.checked?.[index]);
  return !keepsText || !keepsTicks || (current.updatedAt > edit.updatedAt && theirs.text !== '');
}

function textsOf({
  result,
  blockReason,
}: {
  result?: TaskResult | null;
  blockReason?: string | null;
}): string[] {
  return [result?.text, blockReason].flatMap((text) => (text?.trim() ? text : []));
}

function checklistOf(current: Task | undefined): string[] {
  return current?.type === 'checklist' ? current.config.items : [];
}

function itemsOf(result: TaskResult | null | undefined, labels: string[]): Content['items'] {
  return result?.checked?.map((ticked, index) => ({ label: labels[index] ?? `Item ${index + 1}`, ticked }));
}
