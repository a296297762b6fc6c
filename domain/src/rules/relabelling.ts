import type { JobDetail } from '../schemas/job';
import { unitKey } from './unitLabels';

export function isOtherUnit(job: Pick<JobDetail, 'unitLabel'>, unitLabel: string): boolean {
  return unitKey(unitLabel) !== unitKey(job.unitLabel);
}

/** Devices and residents follow the platform's unit, so it is looked up again only while it has none. */
export function relabelled(job: JobDetail, unitLabel: string): JobDetail {
  const isEmpty =
    !job.moveIn && job.tasks.every(({ pairings }) => pairings.every(({ state }) => state === 'failed'));
  return {
    ...job,
    unitLabel,
    platformUnitId: isEmpty && isOtherUnit(job, unitLabel) ? null : job.platformUnitId,
  };
}
