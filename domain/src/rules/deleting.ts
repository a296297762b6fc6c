import type { JobDetail } from '../schemas/job';
import { residentRefusal } from './jobs';
import { Refusal } from './refusal';
import { hasWork } from './tasks';
import { unitName } from './wording';

/** A job is the only record of what the platform holds for its unit, so it stays while there is any. */
export function deleteRefusal(job: JobDetail): Refusal | null {
  const hasDevice = job.tasks.some(({ pairings }) => pairings.some(({ state }) => state !== 'failed'));
  if (!hasDevice && job.strayDevices.length === 0) return residentRefusal(job);
  return new Refusal('wrong_state', `${unitName(job.unitLabel)} has a paired device. Remove that first.`);
}

/** The titles of the tasks whose work goes with the job. */
export function workInJob(job: JobDetail): string[] {
  return job.tasks.filter(hasWork).map(({ title }) => title);
}
