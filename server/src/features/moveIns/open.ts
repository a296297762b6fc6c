import { randomUUID } from 'node:crypto';
import { assertMoveInUnlocked } from '@smart-home/domain/rules/moveIn';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Resident } from '@smart-home/domain/schemas/moveIn';
import type { Tx } from '../../db/write';
import type { Caller } from '../../http/caller';
import { errors } from '../../http/errors';
import { saveJob } from '../jobs/save';
import { differences, readMoveIn } from './record';

/** Stores a new move-in for a locked job, or finds the one that this form repeats, and gives its id. */
export async function openMoveIn(
  tx: Tx,
  job: JobDetail,
  resident: Resident,
  caller: Caller,
): Promise<string> {
  const latest = job.moveIn && (await readMoveIn(tx.db, job.moveIn.id));
  if (latest && latest.state !== 'failed') {
    if (differences(latest, resident).length === 0) return latest.id;
    throw errors.wrongState(
      latest.state === 'done'
        ? 'A resident has already been moved in to this unit'
        : 'A move-in for this unit is waiting for the platform. Correct or withdraw that one.',
    );
  }
  assertMoveInUnlocked(job);

  const id = randomUUID();
  await tx.db
    .insertInto('moveIns')
    .values({
      ...resident,
      id,
      jobId: job.id,
      attempt: (latest?.attempt ?? 0) + 1,
      timeZone: caller.timeZone,
      state: 'pending',
      requestedBy: caller.id,
      requestedAt: tx.now,
      sends: 0,
      revision: 0,
      withdrawn: 0,
    })
    .execute();
  await saveJob(tx, job);
  return id;
}
