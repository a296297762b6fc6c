import { taskIn } from '@smart-home/domain/rules/jobs';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task, TaskOf } from '@smart-home/domain/schemas/task';
import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import { createContext, useContext } from 'react';
import { useSyncStore } from '@/stores/sync';

export interface TaskProps<Type extends TaskType = TaskType> {
  job: JobDetail;
  task: TaskOf<Type>;
}

export const Advance = createContext<() => void>(() => undefined);

/** Leaves the task on screen for the next open one, or for the offer to submit. */
export function useAdvance(): () => void {
  return useContext(Advance);
}

/** Inside the Task Runner: puts another of the job's tasks on screen. */
export const ShowTask = createContext<((taskId: string) => void) | undefined>(undefined);

/** One value of a task, straight from the store, so that a change redraws only what shows it. */
export function useLatest<Value>(
  jobId: string,
  taskId: string,
  read: (task: Task) => Value,
): Value | undefined {
  return useSyncStore(({ jobs }) => {
    const task = jobs[jobId] && taskIn(jobs[jobId], taskId);
    return task && read(task);
  });
}
