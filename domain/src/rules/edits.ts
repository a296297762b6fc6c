import type { Edit, TaskEdit } from '../schemas/edit';
import type { JobDetail } from '../schemas/job';
import type { Photo, Task, TaskResult } from '../schemas/task';
import { assertCanWork, findTask, isWorkable, startJob, submitJob, withTask } from './jobs';
import { Refusal } from './refusal';
import { type Actor, doneProblem, markDone, openStatus, photoRange } from './tasks';
import { countOf } from './wording';

type EditOf<Kind extends Edit['kind']> = Extract<Edit, { kind: Kind }>;

/**
 * The one meaning of an installer's edit. The phone runs it to answer a tap and the server to decide.
 * Throws a Refusal, or returns the job; a repeat of an edit that the job already holds changes nothing.
 */
export function applyEdit(job: JobDetail, edit: Edit, actor: Actor): JobDetail {
  switch (edit.kind) {
    case 'start':
      return startJob(job);
    case 'submit':
      assertRound(job, edit.reviewRound);
      return submitJob(job, actor.now);
    case 'task':
      return editTask(job, edit, actor);
    case 'addPhoto':
      return addPhoto(job, edit);
    case 'removePhoto':
      return removePhoto(job, edit);
    case 'troubleshoot':
      return addLog(job, edit, actor);
  }
}

/** QA wins over the installer: work done before seeing the latest decision is refused. */
export function assertRound(job: Pick<JobDetail, 'reviewRound'>, seen: number): void {
  if (seen !== job.reviewRound) {
    throw new Refusal('stale_round', 'A manager reviewed this job after this change was made');
  }
}

/** The stamp for a new edit: the corrected clock, and always later than the version it changes. */
export function nextStamp(task: Pick<Task, 'updatedAt'>, now: number): string {
  return new Date(Math.max(now, Date.parse(task.updatedAt) + 1)).toISOString();
}

function editTask(job: JobDetail, edit: TaskEdit, actor: Actor): JobDetail {
  const task = findTask(job, edit.taskId);
  assertRound(job, edit.reviewRound);
  if (edit.updatedAt < task.updatedAt) {
    throw new Refusal('stale_write', 'Someone changed this task after this change was made');
  }
  const result = edit.result ? fittedResult(task, edit.result) : task.result;
  const sameResult = JSON.stringify(result) === JSON.stringify(task.result);
  if (task.status === 'done' && edit.status === 'done' && sameResult && isWorkable(job)) return job;
  assertCanWork(job, task);

  const status = edit.status === 'todo' ? openStatus(task) : (edit.status ?? task.status);
  const blockReason = status === 'blocked' ? (edit.blockReason ?? task.blockReason) : null;
  if (status === 'blocked' && !blockReason) throw new Refusal('invalid_input', 'Say why the task is blocked');

  // A stamp from the future counts as now, so a wrong clock cannot lock others out.
  const stamp = edit.updatedAt < actor.now ? edit.updatedAt : actor.now;
  const moved = (!sameResult || status !== task.status) && stamp > task.updatedAt;
  const changed: Task = { ...task, result, status, blockReason, updatedAt: moved ? stamp : task.updatedAt };
  if (status !== 'done') return withTask(startJob(job), changed);

  const problem = doneProblem(changed);
  if (problem) throw new Refusal('task_incomplete', problem);
  return withTask(startJob(job), markDone(changed, actor, changed.updatedAt));
}

function fittedResult(task: Task, { checked, text }: TaskResult): TaskResult {
  if (task.type === 'checklist') {
    const items = task.config.items?.length ?? 0;
    if (checked?.length === items) return { checked };
    throw new Refusal('invalid_input', `This checklist takes ${countOf(items, 'tick')}, one for each item`);
  }
  if (task.type !== 'note' && task.type !== 'pairing') {
    throw new Refusal('invalid_input', 'This kind of task takes no ticks or text');
  }
  if (text === undefined) throw new Refusal('invalid_input', 'This task takes text');
  return { text };
}

function addPhoto(job: JobDetail, edit: EditOf<'addPhoto'>): JobDetail {
  const task = findTask(job, edit.taskId);
  const known = task.photos.find(({ id }) => id === edit.id);
  if (known?.uploadState === 'uploaded') return job;
  assertRound(job, edit.reviewRound);
  assertCanWork(job, task);
  if (task.type !== 'photo') throw new Refusal('invalid_input', 'This task takes no photos');
  const { max } = photoRange(task);
  if (!known && task.photos.length >= max) {
    throw new Refusal(
      'too_many_photos',
      `This task takes at most ${countOf(max, 'photo')}. Remove one first.`,
    );
  }
  const photo: Photo = {
    id: edit.id,
    taskId: task.id,
    storageKey: edit.id,
    takenAt: edit.takenAt,
    uploadState: 'pending',
    ...(edit.localUri === undefined ? {} : { localUri: edit.localUri }),
  };
  const photos = known
    ? task.photos.map((other) => (other === known ? photo : other))
    : [...task.photos, photo];
  return withTask(startJob(job), { ...task, photos });
}

function removePhoto(job: JobDetail, edit: EditOf<'removePhoto'>): JobDetail {
  const task = findTask(job, edit.taskId);
  const photos = task.photos.filter(({ id }) => id !== edit.id);
  if (photos.length === task.photos.length) return job;
  assertRound(job, edit.reviewRound);
  assertCanWork(job, task);
  return withTask(job, { ...task, photos });
}

// A log records what was tried and changes no outcome, so it is welcome in any state and round.
function addLog(job: JobDetail, edit: EditOf<'troubleshoot'>, actor: Actor): JobDetail {
  const task = findTask(job, edit.taskId);
  if (task.troubleshootLogs.some(({ id }) => id === edit.id)) return job;
  const { id, taskId, guideId, stepsTried, outcome, note } = edit;
  const log = { id, taskId, guideId, stepsTried, outcome, note, createdAt: actor.now };
  return withTask(isWorkable(job) ? startJob(job) : job, {
    ...task,
    troubleshootLogs: [...task.troubleshootLogs, log],
  });
}
