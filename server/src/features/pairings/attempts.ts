import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Db, Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { saveJob } from '../jobs/save';

/** A row of `pairings`: one try at pairing a task's device. */
export type Attempt = Tables['pairings'];

export function findAttempt(db: Db, id: string): Promise<Attempt | undefined> {
  return db.selectFrom('pairings').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function readAttempt(db: Db, id: string): Promise<Attempt> {
  const attempt = await findAttempt(db, id);
  if (!attempt) throw errors.notFound('pairing');
  return attempt;
}

export function latestAttempt(db: Db, taskId: string): Promise<Attempt | undefined> {
  return db
    .selectFrom('pairings')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy('attempt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function changeAttempt(tx: Tx, attempt: Attempt, change: Partial<Attempt>): Promise<Attempt> {
  await tx.db.updateTable('pairings').set(change).where('id', '=', attempt.id).execute();
  return { ...attempt, ...change };
}

export async function changeTaskAttempts(tx: Tx, taskId: string, change: Partial<Attempt>): Promise<void> {
  await tx.db.updateTable('pairings').set(change).where('taskId', '=', taskId).execute();
}

/** Saves the locked job whose attempt changed, so that its version rises, and tells those who may see it. */
export async function announce(tx: Tx, attempt: Attempt, before: JobDetail, after = before): Promise<void> {
  await saveJob(tx, before, after);
  const { id: pairingId, orgId, jobId, taskId, state } = attempt;
  tx.afterCommit(({ realtime }) =>
    realtime.to(orgId, before.assigneeId).emit('pairing:updated', { jobId, taskId, pairingId, state }),
  );
}
