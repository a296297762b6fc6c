// What edits mean, written apart from the app's rules so that the referee can catch them out.
import type { Edit } from '@smart-home/domain/edits/edit';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';

export const taskOf = (job: JobDetail | undefined, edit: Edit) =>
  job?.tasks.find(({ id }) => 'taskId' in edit && id === edit.taskId);

/** The same whichever stamp and round an edit was sent with. */
export const meaning = (edit: Edit) =>
  JSON.stringify({ ...edit, updatedAt: undefined, reviewRound: undefined });

const itemsOf = (task: Task) => (task.type === 'checklist' ? task.config.items : []);
const tickedOf = (task: Task) =>
  itemsOf(task)
    .filter((_, at) => task.result?.checked?.[at])
    .sort();

/** The part of a task in which the last write wins. */
export const contentOf = (task: Task) =>
  JSON.stringify([task.status, task.blockReason, task.result?.text, tickedOf(task)]);

/** The work in a task that must outlast a manager's change of it into `changed`. */
export const keptWorkOf = (task: Task, changed: Task) => ({
  id: task.id,
  texts: [task.result?.text, task.blockReason],
  photos: task.photos.map(({ id }) => id),
  ticked: tickedOf(task).filter((item) => itemsOf(changed).includes(item)),
});

function showsResult(task: Task, { result, items }: Edit & { kind: 'task' }): boolean {
  if (!result) return true;
  if (task.type !== 'checklist') return task.result?.text === result.text;
  return task.config.items.every(
    (item, at) =>
      !items!.includes(item) || !!task.result?.checked?.[at] === result.checked![items!.indexOf(item)],
  );
}

export function shows(job: JobDetail, edit: Edit): boolean {
  const task = taskOf(job, edit);
  switch (edit.kind) {
    case 'start':
      return job.status !== 'scheduled' && job.status !== 'unassigned';
    case 'submit':
      return ['submitted', 'approved', 'completed'].includes(job.status);
    case 'hold':
    case 'askRedo':
      return job.history.some(({ reason }) => reason === edit.reason);
    case 'addPhoto':
      return !!task?.photos.some(({ id, uploadState }) => id === edit.id && uploadState === 'uploaded');
    case 'removePhoto':
      return !task?.photos.some(({ id }) => id === edit.id);
    case 'troubleshoot':
      return !!task?.troubleshootLogs.some(({ id, note }) => id === edit.id && note === edit.note);
    case 'task': {
      if (!task || !showsResult(task, edit)) return false;
      if (edit.blockReason) return edit.blockReason === task.blockReason;
      // The platform's success settles a task's status.
      const isPaired = task.status === 'done' && task.pairings.some(({ state }) => state === 'paired');
      return !edit.status || isPaired || edit.status === (task.status === 'rejected' ? 'todo' : task.status);
    }
  }
}

/** Whether an installer's later tap on the same phone leaves nothing of an earlier one to keep. */
export function supersedes(later: Edit, edit: Edit): boolean {
  if (edit.kind === 'addPhoto') {
    const isMoved =
      later.kind === 'addPhoto' && later.taskId !== edit.taskId && later.takenAt === edit.takenAt;
    return isMoved || (later.kind === 'removePhoto' && later.id === edit.id);
  }
  if (edit.kind !== 'task' || later.kind !== 'task') return false;
  return !edit.status && later.taskId === edit.taskId && later.result !== undefined;
}
