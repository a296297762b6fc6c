import { canSeeJob } from '@smart-home/domain/rules/roles';
import type { Member } from '@smart-home/domain/schemas/account';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import type { ExpressionBuilder } from 'kysely';
import type { Db, Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { loadJob } from './load';
import { selectJobs, toJob } from './rows';

type Owners = Pick<Tables['jobs'], 'orgId' | 'assigneeId'>;

/** 404 for another organization's job, as for a missing one; 403 for another installer's. */
export function assertMaySee<Row extends Owners>(
  caller: Member,
  job: Row | undefined,
  what = 'job',
): asserts job is Row {
  if (job?.orgId !== caller.orgId) throw errors.notFound(what);
  if (!canSeeJob(caller, job)) throw errors.notAllowed();
}

export async function assertJobVisible(db: Db, caller: Member, jobId: string): Promise<void> {
  const job = db.selectFrom('jobs').select(['orgId', 'assigneeId']).where('id', '=', jobId);
  assertMaySee(caller, await job.executeTakeFirst());
}

/** The id of a task's job, if the caller may see it. */
export async function jobIdOfTask(db: Db, caller: Member, taskId: string): Promise<string> {
  const job = await db
    .selectFrom('tasks')
    .innerJoin('jobs', 'jobs.id', 'tasks.jobId')
    .select(['jobId', 'orgId', 'assigneeId'])
    .where('tasks.id', '=', taskId)
    .executeTakeFirst();
  assertMaySee(caller, job, 'task');
  return job.jobId;
}

// SQLite has no `select for update`, so an update that changes nothing takes the row lock.
const lockRows = (tx: Tx) => tx.db.updateTable('jobs').set((eb) => ({ version: eb.ref('version') }));

/** Holds a job until the write ends, and loads it. For the server's own work, so it checks no access. */
export async function lockJob(tx: Tx, jobId: string): Promise<JobDetail> {
  await lockRows(tx).where('id', '=', jobId).execute();
  return loadJob(tx.db, jobId);
}

/** Like `lockJob`, and checks that the caller may see the job. */
export async function lockJobFor(tx: Tx, caller: Member, jobId: string): Promise<JobDetail> {
  const job = lockRows(tx).where('id', '=', jobId).returning(['orgId', 'assigneeId']);
  assertMaySee(caller, await job.executeTakeFirst());
  return loadJob(tx.db, jobId);
}

export async function lockJobOfTask(tx: Tx, caller: Member, taskId: string): Promise<JobDetail> {
  return lockJobFor(tx, caller, await jobIdOfTask(tx.db, caller, taskId));
}

export async function lockUnfinishedJobs(tx: Tx, assigneeId: string): Promise<Job[]> {
  const unfinished = (eb: ExpressionBuilder<Tables, 'jobs'>) =>
    eb('assigneeId', '=', assigneeId).and('status', '!=', 'completed');
  await lockRows(tx).where(unfinished).execute();
  return (await selectJobs(tx.db).where(unfinished).execute()).map(toJob);
}

/** Holds the jobs of a manager's bulk action. One that is missing fails them all. */
export async function lockSelection(tx: Tx, orgId: string, jobIds: string[]): Promise<Job[]> {
  const locked = await lockRows(tx).where('id', 'in', jobIds).returning('orgId').execute();
  const found = locked.filter((job) => job.orgId === orgId).length;
  if (found < new Set(jobIds).size) throw errors.notFound('job');
  return readSelection(tx.db, jobIds);
}

/** By unit. Checks no access. */
export async function readSelection(db: Db, jobIds: string[]): Promise<Job[]> {
  const rows = await selectJobs(db).where('id', 'in', jobIds).orderBy('unitSortKey').orderBy('id').execute();
  return rows.map(toJob);
}
