import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import { createContext, useContext } from 'react';

export interface TaskProps {
  job: JobDetail;
  task: Task;
}

export const Advance = createContext<() => void>(() => undefined);

/** Leaves the task on screen for the next open one, or for the offer to submit. */
export function useAdvance(): () => void {
  return useContext(Advance);
}
