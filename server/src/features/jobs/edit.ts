import { randomUUID } from 'node:crypto';
import { type Assignment, assigned } from '@smart-home/domain/rules/assigning';
import { hasStarted } from '@smart-home/domain/rules/jobs';
import { isOtherUnit, relabelled } from '@smart-home/domain/rules/relabelling';
import { withTaskList } from '@smart-home/domain/rules/taskList';
import type { Actor } from '@smart-home/domain/rules/tasks';
import type { Job, JobDetail, JobInput } from '@smart-home/domain/schemas/job';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { assertOnTeam } from '../organizations/queries';
import { lockProject } from '../projects/queries';
import { recordChanges } from './changes';
import { saveJob } from './save';
import { assertUnitsFree } from './units';

// A manager's changes. The jobs must be locked.

/** The Job Editor's save. */
export async function editJob(
  tx: Tx,
  orgId: string,
  job: JobDetail,
  input: JobInput,
  actor: Actor,
): Promise<void> {
  const {
    unitLabel = job.unitLabel,
    notes = job.notes,
    assigneeId = job.assigneeId,
    scheduledDate = job.scheduledDate,
    tasks,
  } = input;
  if (isOtherUnit(job, unitLabel)) {
    await lockProject(tx, orgId, job.projectId);
    await assertUnitsFree(tx.db, job.projectId, [unitLabel], 'unitLabel');
  }
  if (assigneeId !== null && assigneeId !== job.assigneeId) await assertOnTeam(tx.db, orgId, assigneeId);

  // Relabelling goes first, so it still sees the devices of any task that the new list drops.
  const labelled = relabelled(job, unitLabel);
  const listed = tasks
    ? withTaskList(labelled, { ...input, tasks }, { ...actor, newId: randomUUID })
    : labelled;
  await saveJob(tx, job, { ...assigned(listed, { assigneeId, scheduledDate }), notes });
}

export async function assignJobs(tx: Tx, orgId: string, jobs: Job[], to: Assignment): Promise<void> {
  if (to.assigneeId !== null) await assertOnTeam(tx.db, orgId, to.assigneeId);
  const changes = jobs
    .map((before) => ({ before, after: assigned(before, to) }))
    .filter(({ before, after }) => after !== before);
  await recordChanges(tx, orgId, changes);
}

export async function deleteJob(tx: Tx, orgId: string, job: JobDetail): Promise<void> {
  if (hasStarted(job)) throw errors.wrongState('This job has started, so it cannot be deleted');
  await tx.db.deleteFrom('jobs').where('id', '=', job.id).execute();
  await recordChanges(tx, orgId, [{ before: job }]);
}
