import isEqual from 'fast-deep-equal';
import type { JobDetail } from '../schemas/job';
import type { Task } from '../schemas/task';
import type { TaskDefinition } from '../schemas/taskDefinition';
import { canEditTaskList, findTask, withTasks } from './jobs';
import { Refusal } from './refusal';
import { hasWork } from './tasks';

/** What making a task takes from the server. */
export interface Maker {
  now: string;
  newId: () => string;
}

export function newTask(jobId: string, position: number, definition: TaskDefinition, maker: Maker): Task {
  return {
    ...definition,
    id: maker.newId(),
    jobId,
    position,
    status: 'todo',
    result: null,
    blockReason: null,
    verdict: null,
    qaComment: null,
    completedBy: null,
    completedByName: null,
    completedAt: null,
    updatedAt: maker.now,
    photos: [],
    pairings: [],
    troubleshootLogs: [],
  };
}

/**
 * The job with a manager's task list. Renaming and reordering keep a task. Changing its type or config
 * replaces it, so that no work, sent or still on a phone, is counted toward something else.
 */
export function withTaskList(
  job: JobDetail,
  list: TaskDefinition[],
  confirmed: boolean,
  maker: Maker,
): JobDetail {
  const ids = list.flatMap(({ id }) => id ?? []);
  if (new Set(ids).size < ids.length)
    throw new Refusal('invalid_input', 'A task is listed more than once', 'tasks');

  const tasks = list.map((definition, position) => {
    const { id, title, type, config } = definition;
    const task = id ? findTask(job, id) : undefined;
    if (task?.type !== type || !isEqual(task.config, config))
      return newTask(job.id, position, definition, maker);
    return task.title === title && task.position === position ? task : { ...task, title, position };
  });
  if (isEqual(tasks, job.tasks)) return job;
  if (!canEditTaskList(job))
    throw new Refusal('wrong_state', 'The tasks cannot change once a job is submitted for QA');

  const lost = job.tasks.filter((task) => hasWork(task) && !tasks.some(({ id }) => id === task.id));
  if (lost.length > 0 && !confirmed) {
    const titles = lost.map(({ title }) => `“${title}”`).join(', ');
    throw new Refusal('needs_confirmation', `Saving discards the work on ${titles}`);
  }
  return withTasks(job, tasks);
}
