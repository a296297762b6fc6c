import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { canEditTaskList, findTask, withTasks } from '@smart-home/domain/rules/jobs';
import { hasWork } from '@smart-home/domain/rules/tasks';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import type { TaskDefinition } from '@smart-home/domain/schemas/taskDefinition';
import { errors } from '../../http/errors';

type Definition = Pick<Task, 'title' | 'type' | 'config'>;

export function newTask(jobId: string, position: number, definition: Definition, now: string): Task {
  return {
    id: randomUUID(),
    jobId,
    position,
    title: definition.title,
    type: definition.type,
    config: definition.config,
    status: 'todo',
    result: null,
    blockReason: null,
    verdict: null,
    qaComment: null,
    completedBy: null,
    completedByName: null,
    completedAt: null,
    updatedAt: now,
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
  now: string,
): JobDetail {
  const ids = list.flatMap(({ id }) => id ?? []);
  if (new Set(ids).size < ids.length) throw errors.invalidField('tasks', 'A task is listed more than once');

  const tasks = list.map((definition, position) => {
    const { id, title, type, config } = definition;
    const task = id ? findTask(job, id) : undefined;
    if (task?.type !== type || !isDeepStrictEqual(task.config, config)) {
      return newTask(job.id, position, definition, now);
    }
    return task.title === title && task.position === position ? task : { ...task, title, position };
  });
  if (tasks.length === job.tasks.length && tasks.every((task, index) => task === job.tasks[index]))
    return job;
  if (!canEditTaskList(job))
    throw errors.wrongState('The tasks cannot change once a job is submitted for QA');

  const lost = job.tasks.filter((task) => hasWork(task) && !tasks.some(({ id }) => id === task.id));
  if (lost.length > 0 && !confirmed) throw errors.wouldLoseWork(lost.map(({ title }) => title));
  return withTasks(job, tasks);
}
