import isEqual from 'fast-deep-equal';
import type { Job, JobDetail } from '../schemas/job';

/** Jobs in one reply of a sync. */
export const SYNC_PAGE = 50;
/** How many of its latest edits a phone remembers, to notice a restored server. */
export const MOST_RECEIPTS = 500;

const DAY_MS = 86_400_000;
const LAST = 1_000_000;

type Dated = Pick<Job, 'status' | 'scheduledDate'>;

/** Whether its installer's phone holds a job. */
export function isKeptOnPhone({ status, scheduledDate }: Dated, today: string): boolean {
  return status !== 'completed' || scheduledDate === today;
}

/** A job's turn on the link and in storage: 0 for today's and sent-back ones, then by days from today. */
export function turnOf({ status, scheduledDate }: Dated, today: string): number {
  if (status === 'rejected' || scheduledDate === today) return 0;
  // All that is left of an approved job is its move-in, which needs a connection anyway.
  if (status === 'approved' || scheduledDate === null) return LAST;
  return Math.abs(Date.parse(scheduledDate) - Date.parse(today)) / DAY_MS;
}

/** Whether only ticks, text or photos changed. No list shows those. */
export function isDraftChange(before: JobDetail, after: JobDetail): boolean {
  const outline = (job: JobDetail): object => ({
    ...job,
    tasks: job.tasks.map((task) => ({ ...task, result: null, photos: [], updatedAt: '' })),
  });
  return !isEqual(before, after) && isEqual(outline(before), outline(after));
}
