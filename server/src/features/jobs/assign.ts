import { statusAfterAssigning } from '@smart-home/domain/rules/jobs';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { recordChanges } from './changes';
import { UNDATED } from './rows';

export type Assignment = Pick<Job, 'assigneeId' | 'scheduledDate'>;

export function differsFrom(job: Job, to: Assignment): boolean {
  return job.assigneeId !== to.assigneeId || job.scheduledDate !== to.scheduledDate;
}

/** A completed job is a record of who did the work and when, so it stays as it is. */
export function assigned<Item extends Job>(job: Item, to: Assignment): Item {
  if (job.status === 'completed' && differsFrom(job, to)) {
    throw errors.wrongState(
      `${unitName(job.unitLabel)} is completed, so its installer and date cannot change`,
    );
  }
  return { ...job, ...to, status: statusAfterAssigning(job, to) };
}

export async function assertOnTeam(tx: Tx, orgId: string, memberId: string): Promise<void> {
  const member = await tx.db
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ id: memberId, orgId, active: 1 }))
    .executeTakeFirst();
  if (!member) throw errors.notFound('member');
}

/** Gives locked jobs one assignee and date, either of which may be none. */
export async function assignJobs(tx: Tx, orgId: string, jobs: Job[], to: Assignment): Promise<void> {
  const changes = jobs
    .filter((job) => differsFrom(job, to))
    .map((before) => ({ before, after: { ...assigned(before, to), version: before.version + 1 } }));
  for (const status of new Set(changes.map(({ after }) => after.status))) {
    const ids = changes.filter(({ after }) => after.status === status).map(({ after }) => after.id);
    await tx.db
      .updateTable('jobs')
      .set({ assigneeId: to.assigneeId, day: to.scheduledDate ?? UNDATED, status, updatedAt: tx.now })
      .set('version', (eb) => eb('version', '+', 1))
      .where('id', 'in', ids)
      .execute();
  }
  await recordChanges(tx, orgId, changes);
}
