import type { JobDetail } from '../schemas/job';
import { tieToPlatform } from './pairing';
import { Refusal } from './refusal';
import { unitKey } from './unitLabels';
import { unitName } from './wording';

export function isOtherUnit(job: Pick<JobDetail, 'unitLabel'>, unitLabel: string): boolean {
  return unitKey(unitLabel) !== unitKey(job.unitLabel);
}

const unspaced = (unitLabel: string): string => unitKey(unitLabel).replaceAll(' ', '');

/** A new label is another unit on the platform. Devices and a resident would stay behind in the old one. */
export function relabelled(job: JobDetail, unitLabel: string): JobDetail {
  if (!isOtherUnit(job, unitLabel)) return { ...job, unitLabel };
  const tie = tieToPlatform(job);
  if (!tie) return { ...job, unitLabel, platformUnitId: null };
  if (unspaced(unitLabel) === unspaced(job.unitLabel)) return { ...job, unitLabel };
  throw new Refusal('wrong_state', `${unitName(job.unitLabel)} ${tie}`, 'unitLabel');
}
