import type { Job } from '../schemas/job';
import { compareText, compareUnits } from './unitLabels';

export const JOB_VIEWS = ['today', 'attention', 'upcoming', 'past'] as const;
export type JobView = (typeof JOB_VIEWS)[number];

/** Whether a job belongs in a list. The server's queries are tested against this. */
export function isInView(job: Pick<Job, 'scheduledDate' | 'status'>, view: JobView, today: string): boolean {
  const { scheduledDate: date, status } = job;
  const earlier = date !== null && date < today;
  switch (view) {
    case 'today':
      return date === today;
    case 'upcoming':
      return date !== null && date > today && status !== 'completed';
    case 'past':
      return earlier || status === 'completed';
    case 'attention': {
      // A started job whose date was cleared would otherwise be in no list.
      const leftBehind = (earlier || date === null) && (status === 'scheduled' || status === 'in_progress');
      return date !== today && (status === 'rejected' || status === 'approved' || leftBehind);
    }
  }
}

const attentionRank = ({ status }: Job): number =>
  status === 'rejected' ? 0 : status === 'approved' ? 2 : 1;

/** The jobs of one list, in its order: by date (latest first in Past), then as units are counted. */
export function jobsInView<Item extends Job>(jobs: Item[], view: JobView, today: string): Item[] {
  return jobs
    .filter((job) => isInView(job, view, today))
    .sort(
      (a, b) =>
        (view === 'attention' ? attentionRank(a) - attentionRank(b) : 0) ||
        (view === 'past' ? -1 : 1) * compareText(a.scheduledDate ?? '', b.scheduledDate ?? '') ||
        compareUnits(a.unitLabel, b.unitLabel) ||
        compareText(a.id, b.id),
    );
}
