import { randomUUID } from 'node:crypto';
import { assertMoveInUnlocked } from '@smart-home/domain/rules/moveIn';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Resident } from '@smart-home/domain/schemas/moveIn';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { saveJob } from '../jobs/save';

const DETAILS = ['firstName', 'lastName', 'email', 'phone', 'moveInDate'] as const;

/** Stores a new move-in for a locked job, or finds the one that this form repeats, and gives its id. */
export async function openMoveIn(
  tx: Tx,
  job: JobDetail,
  resident: Resident,
  requestedBy: string,
): Promise<string> {
  const latest = await tx.db
    .selectFrom('moveIns')
    .selectAll()
    .where('jobId', '=', job.id)
    .orderBy('attempt', 'desc')
    .executeTakeFirst();
  if (latest && latest.state !== 'failed') {
    if (DETAILS.every((detail) => latest[detail] === resident[detail])) return latest.id;
    throw errors.wrongState(
      latest.state === 'done'
        ? 'A resident has already been moved in to this unit'
        : 'A move-in for this unit is waiting for the platform. It can be changed only if it is refused.',
    );
  }
  assertMoveInUnlocked(job);

  const id = randomUUID();
  const attempt = (latest?.attempt ?? 0) + 1;
  await tx.db
    .insertInto('moveIns')
    .values({ ...resident, id, jobId: job.id, attempt, state: 'pending', requestedBy, requestedAt: tx.now })
    .execute();
  await saveJob(tx, job);
  return id;
}
