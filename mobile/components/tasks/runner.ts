import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { TaskOf } from '@smart-home/domain/schemas/task';
import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import { createContext, useContext } from 'react';

export interface TaskProps<Type extends TaskType = TaskType> {
  job: JobDetail;
  task: TaskOf<Type>;
}

export const Advance = createContext<() => void>(() => undefined);

/** Leaves the task on screen for the next open one, or for the offer to submit. */
export function useAdvance(): () => void {
  return useContext(Advance);
}
