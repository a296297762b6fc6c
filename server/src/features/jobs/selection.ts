import { type Assignment, assigned } from '@smart-home/domain/rules/assigning';
import { deleteRefusal, isUntouched } from '@smart-home/domain/rules/deleting';
import { hasStarted } from '@smart-home/domain/rules/jobs';
import type { BulkOutcome, Job, JobDetail } from '@smart-home/domain/schemas/job';
import { batches } from '../../db/rows';
import type { Tx } from '../../db/write';
import { assertOnTeam } from '../organizations/queries';
import { lockSelection } from './access';
import { recordChanges } from './changes';
import { deleteRows } from './deleting';
import { eachJob } from './load';

// A manager's actions on many jobs at once.

/** Changes the installer, the date or both, of locked jobs. */
export async function assignJobs(tx: Tx, orgId: string, jobs: Job[], to: Partial<Assignment>): Promise<void> {
  if (to.assigneeId) await assertOnTeam(tx.db, orgId, to.assigneeId);
  const changes = jobs
    .map((before) => {
      const { assigneeId, scheduledDate } = { ...before, ...to };
      return { before, after: assigned(before, { assigneeId, scheduledDate }) };
    })
    .filter(({ before, after }) => after !== before);
  await recordChanges(tx, orgId, changes);
}

const outcome = (applied: Job[], selected: Job[]): BulkOutcome => ({
  applied: applied.length,
  skipped: selected.length - applied.length,
});

export async function rescheduleJobs(
  tx: Tx,
  orgId: string,
  jobIds: string[],
  scheduledDate: string | null,
): Promise<BulkOutcome> {
  const selected = await lockSelection(tx, orgId, jobIds);
  const jobs = selected.filter(({ status }) => status !== 'completed');
  await assignJobs(tx, orgId, jobs, { scheduledDate });
  return outcome(jobs, selected);
}

export async function unassignJobs(tx: Tx, orgId: string, jobIds: string[]): Promise<BulkOutcome> {
  const selected = await lockSelection(tx, orgId, jobIds);
  const jobs = selected.filter((job) => !hasStarted(job));
  await assignJobs(tx, orgId, jobs, { assigneeId: null });
  return outcome(jobs, selected);
}

/** Those of the jobs that pass the check. It is put only to jobs that have not started. */
async function unstarted(tx: Tx, selected: Job[], check: (job: JobDetail) => boolean): Promise<Job[]> {
  const ids = selected.filter((job) => !hasStarted(job)).map(({ id }) => id);
  const passed = new Set<string>();
  for await (const job of eachJob(tx.db, ids)) if (check(job)) passed.add(job.id);
  return selected.filter(({ id }) => passed.has(id));
}

/** It skips any job with work on it. Such a task leaves only through the Job Editor, which records why. */
export async function clearTasks(tx: Tx, orgId: string, jobIds: string[]): Promise<BulkOutcome> {
  const selected = await lockSelection(tx, orgId, jobIds);
  const jobs = await unstarted(tx, selected, isUntouched);
  const filled = jobs.filter(({ tasksTotal }) => tasksTotal > 0);
  for (const ids of batches(filled.map(({ id }) => id))) {
    await tx.db.deleteFrom('tasks').where('jobId', 'in', ids).execute();
  }
  await recordChanges(
    tx,
    orgId,
    filled.map((before) => ({ before, after: { ...before, tasksDone: 0, tasksTotal: 0, tasksBlocked: 0 } })),
  );
  return outcome(jobs, selected);
}

export async function deleteJobs(tx: Tx, orgId: string, jobIds: string[]): Promise<BulkOutcome> {
  const selected = await lockSelection(tx, orgId, jobIds);
  const jobs = await unstarted(tx, selected, (job) => isUntouched(job) && !deleteRefusal(job));
  await deleteRows(tx, orgId, jobs);
  return outcome(jobs, selected);
}
