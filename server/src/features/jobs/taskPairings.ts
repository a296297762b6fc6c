import { taskIn } from '@smart-home/domain/rules/jobs';
import { cancelsPairing } from '@smart-home/domain/rules/pairing';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Tables } from '../../db/schema';
import type { Tx } from '../../db/write';

export const CANCELLED = 'This pairing was cancelled.';

/** What a change to a locked job means for its pairings and devices. */
export async function savePairings(tx: Tx, before: JobDetail, after: JobDetail): Promise<void> {
  const leftUnit = before.platformUnitId !== null && after.platformUnitId === null;
  for (const old of before.tasks.filter(({ pairings }) => pairings.length > 0)) {
    const task = taskIn(after, old.id);
    if (leftUnit || cancelsPairing(old, task)) await cancelAttempts(tx, before, old.id);
    if (task?.status === old.status) continue;

    const own = { jobId: before.id, taskId: old.id };
    // Someone has acted on the task, so its loss is no longer news.
    await tx.db
      .deleteFrom('devices')
      .where((eb) => eb.and({ ...own, state: 'taken' }))
      .execute();
    if (task) continue;
    await tx.db
      .updateTable('devices')
      .set({ state: 'stray', since: tx.now, reason: `Its task, “${old.title}”, was deleted.` })
      .where((eb) => eb.and({ ...own, state: 'serving' }))
      .execute();
  }
}

/** The attempts stay awaited until the platform has stopped them, but can no longer finish their task. */
export async function cancelAttempts(tx: Tx, job: JobDetail, taskId: string): Promise<void> {
  const cancelled = await tx.db
    .updateTable('pairings')
    .set((eb) => ({
      state: 'failed',
      cause: 'cancelled',
      message: eb.case().when('state', '=', 'pending').then(CANCELLED).else(eb.ref('message')).end(),
    }))
    .where((eb) => eb.and({ taskId, awaited: 1 }))
    .where('cause', 'is', null)
    .returningAll()
    .execute();
  for (const attempt of cancelled) announceAttempt(tx, job, attempt);
}

export function announceAttempt(tx: Tx, job: JobDetail, attempt: Tables['pairings']): void {
  const { id: pairingId, orgId, jobId, taskId, state } = attempt;
  tx.afterCommit(({ realtime }) =>
    realtime.to(orgId, job.assigneeId).emit('pairing:updated', { jobId, taskId, pairingId, state }),
  );
}
