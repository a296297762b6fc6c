import type { JobDetail } from '../schemas/job';
import { hasStarted } from './jobs';
import { tieToPlatform } from './pairing';
import { Refusal } from './refusal';
import { hasWork } from './tasks';
import { countOf, unitName } from './wording';

/** A job is the only record of what the platform holds for its unit, so it stays while there is any. */
export function deleteRefusal(job: JobDetail): Refusal | null {
  const tie = tieToPlatform(job);
  return tie ? new Refusal('wrong_state', `${unitName(job.unitLabel)} ${tie}`) : null;
}

/** Nothing of an installer's goes with the job or its tasks, so a selection's Delete or Clear tasks may take it. */
export function isUntouched(job: JobDetail): boolean {
  return !hasStarted(job) && !job.tasks.some(hasWork);
}

/** Names the work that goes with a job. Null when it can be deleted with no such warning. */
export function deleteWarning(job: JobDetail): string | null {
  if (isUntouched(job)) return null;
  const photos = job.tasks.flatMap((task) => task.photos).length;
  const titles = job.tasks.filter(hasWork).map(({ title }) => `“${title}”`);
  const lost = [
    titles.length > 0 && `the work on ${titles.join(', ')}`,
    photos > 0 && countOf(photos, 'photo'),
    job.reviews.length > 0 && countOf(job.reviews.length, 'review'),
    job.history.length > 0 && 'its history',
  ].filter(Boolean);
  const started = `${unitName(job.unitLabel)} has started`;
  return lost.length > 0 ? `${started}. Deleting it discards ${lost.join('; ')}` : started;
}
