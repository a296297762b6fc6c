import type { JobDetail } from '../schemas/job';
import type { EvidenceLog } from '../schemas/qa';
import type { Task } from '../schemas/task';
import type { Zone } from './dates';
import { type Flag, flagsOf } from './flags';
import { installTasks } from './jobs';
import { beforeRework, isReworked } from './rework';

/** By how much a person is needed. A `clean` task has been checked already, by the platform or by its ticks. */
const NEEDS = ['flagged', 'photos', 'note', 'reworked', 'clean'] as const;

export interface ReviewItem {
  task: Task;
  /** A reworked task as it was sent back. */
  before: Task | undefined;
  flags: Flag[];
  need: (typeof NEEDS)[number];
}

/** The tasks under review, those that need a person first. */
export function reviewItems(job: JobDetail, log: EvidenceLog | undefined, zone: Zone): ReviewItem[] {
  return installTasks(job)
    .map((task) => {
      const before = log && beforeRework(task, log, job.reviewRound + 1);
      const flags = flagsOf(job, task, before, zone);
      return { task, before, flags, need: needOf(task, flags) };
    })
    .sort((a, b) => NEEDS.indexOf(a.need) - NEEDS.indexOf(b.need));
}

/** The job as it stood when a past round was judged. */
export function asJudged(job: JobDetail, { round, evidence }: EvidenceLog['items'][number]): JobDetail {
  const isEarlier = (record: { round: number }): boolean => record.round < round;
  return {
    ...job,
    tasks: evidence,
    reviewRound: round - 1,
    reviews: job.reviews.filter(isEarlier),
    history: job.history.filter(isEarlier),
  };
}

function needOf(task: Task, flags: Flag[]): ReviewItem['need'] {
  if (flags.length > 0) return 'flagged';
  switch (task.type) {
    case 'photo':
      return 'photos';
    case 'note':
      return 'note';
    case 'checklist':
    case 'pairing':
    case 'move_in':
      return isReworked(task) ? 'reworked' : 'clean';
  }
}
