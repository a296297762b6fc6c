import type { HistoryEntry } from '../schemas/history';
import type { JobDetail } from '../schemas/job';
import type { Task } from '../schemas/task';
import { latestEntry } from './history';

/** A manager's no to the last request to redo a task, until it is asked again or the task is reopened. */
export function declinedRedo(job: JobDetail, task: Task): HistoryEntry | undefined {
  if (task.completedAt === null || task.redoRequest) return undefined;
  const declined = latestEntry(job, 'redo_declined', task.id);
  return declined && declined.at >= task.completedAt ? declined : undefined;
}
