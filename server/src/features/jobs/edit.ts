import { randomUUID } from 'node:crypto';
import { assigned } from '@smart-home/domain/rules/assigning';
import { jobFields, mergeOrRefuse } from '@smart-home/domain/rules/merging';
import { isOtherUnit, relabelled } from '@smart-home/domain/rules/relabelling';
import { withTaskList } from '@smart-home/domain/rules/taskList';
import type { Actor } from '@smart-home/domain/rules/tasks';
import type { JobDetail, JobInput } from '@smart-home/domain/schemas/job';
import type { Tx } from '../../db/write';
import { assertOnTeam } from '../organizations/queries';
import { lockProject } from '../projects/queries';
import { saveJob } from './save';
import { assertUnitsFree } from './units';

/** The Job Editor's save. The job must be locked. */
export async function editJob(
  tx: Tx,
  orgId: string,
  job: JobDetail,
  input: JobInput,
  actor: Actor,
): Promise<void> {
  const { unitLabel, notes, assigneeId, scheduledDate, tasks } = mergeOrRefuse(jobFields(job), input);
  if (isOtherUnit(job, unitLabel)) {
    await lockProject(tx, orgId, job.projectId);
    await assertUnitsFree(tx.db, job.projectId, [unitLabel], 'unitLabel');
  }
  if (assigneeId !== null && assigneeId !== job.assigneeId) await assertOnTeam(tx.db, orgId, assigneeId);

  // Relabelling goes first, so it still sees the devices of any task that the new list drops.
  const labelled = relabelled(job, unitLabel);
  const listed = withTaskList(labelled, { ...input, tasks }, { ...actor, newId: randomUUID });
  await saveJob(tx, job, { ...assigned(listed, { assigneeId, scheduledDate }), notes });
}
