import type { JobDetail } from '../schemas/job';
import type { Task } from '../schemas/task';

/** The photos of a task that the latest review marked wrong. The marks go when the task is approved. */
export function wrongPhotoIds(job: Pick<JobDetail, 'reviews'>, task: Pick<Task, 'id'>): string[] {
  return job.reviews.at(-1)?.verdicts.find(({ taskId }) => taskId === task.id)?.photoIds ?? [];
}
