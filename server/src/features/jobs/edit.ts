import { hasStarted } from '@smart-home/domain/rules/jobs';
import { unitKey } from '@smart-home/domain/rules/unitLabels';
import type { JobDetail, JobInput } from '@smart-home/domain/schemas/job';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { lockProject } from '../projects/queries';
import { assertOnTeam, assigned } from './assign';
import { recordChanges } from './changes';
import { saveJob } from './save';
import { withTaskList } from './taskList';
import { assertUnitsFree } from './units';

/** The Job Editor's save, on a locked job. */
export async function editJob(tx: Tx, orgId: string, job: JobDetail, input: JobInput): Promise<void> {
  const {
    unitLabel = job.unitLabel,
    notes = job.notes,
    assigneeId = job.assigneeId,
    scheduledDate = job.scheduledDate,
    confirmed = false,
  } = input;
  const isOtherUnit = unitKey(unitLabel) !== unitKey(job.unitLabel);
  if (isOtherUnit) {
    await lockProject(tx, orgId, job.projectId);
    await assertUnitsFree(tx.db, job.projectId, [unitLabel], 'unitLabel');
  }
  if (assigneeId !== null && assigneeId !== job.assigneeId) await assertOnTeam(tx, orgId, assigneeId);

  const listed = input.tasks ? withTaskList(job, input.tasks, confirmed, tx.now) : job;
  // Devices and residents follow the platform's unit, so it is looked up again only while it has none.
  const holdsNothing = !job.moveIn && job.tasks.every((task) => task.pairings.every(isFailed));
  const platformUnitId = isOtherUnit && holdsNothing ? null : job.platformUnitId;
  await saveJob(tx, job, {
    ...assigned(listed, { assigneeId, scheduledDate }),
    unitLabel,
    notes,
    platformUnitId,
  });
}

const isFailed = ({ state }: { state: string }): boolean => state === 'failed';

export async function deleteJob(tx: Tx, orgId: string, job: JobDetail): Promise<void> {
  if (hasStarted(job)) throw errors.wrongState('This job has started, so it cannot be deleted');
  await tx.db.deleteFrom('jobs').where('id', '=', job.id).execute();
  await recordChanges(tx, orgId, [{ before: job }]);
}
