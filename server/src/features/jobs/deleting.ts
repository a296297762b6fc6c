import { deleteRefusal, deleteWarning } from '@smart-home/domain/rules/deleting';
import { Refusal } from '@smart-home/domain/rules/refusal';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import { batches } from '../../db/rows';
import type { Tx } from '../../db/write';
import { recordChanges } from './changes';

// The jobs must be locked.

export async function deleteJob(tx: Tx, orgId: string, job: JobDetail, confirmed = false): Promise<void> {
  const refusal = deleteRefusal(job);
  if (refusal) throw refusal;
  await assertNoDeviceCanJoin(tx, job);
  const warning = deleteWarning(job);
  if (warning && !confirmed) throw new Refusal('needs_confirmation', warning);
  await deleteRows(tx, orgId, [job]);
}

/** A device that joined a deleted job would be listed nowhere. */
async function assertNoDeviceCanJoin(tx: Tx, job: Job): Promise<void> {
  const awaited = tx.db.selectFrom('pairings').where((eb) => eb.and({ jobId: job.id, awaited: 1 }));
  const attempt = await awaited.select(['serial', 'cause']).executeTakeFirst();
  if (!attempt) return;
  const way = attempt.cause
    ? 'The platform has not stopped its pairing, so wait until four hours after the scan.'
    : 'Cancel its pairing first.';
  throw new Refusal('wrong_state', `${attempt.serial} may still join ${unitName(job.unitLabel)}. ${way}`);
}

export async function deleteRows(tx: Tx, orgId: string, jobs: Job[]): Promise<void> {
  for (const ids of batches(jobs.map(({ id }) => id))) {
    await listPhotosForSweeping(tx, orgId, ids);
    await tx.db.deleteFrom('jobs').where('id', 'in', ids).execute();
  }
  await recordChanges(
    tx,
    orgId,
    jobs.map((before) => ({ before })),
  );
}

// The photos' rows go with their job, and nothing else names their files.
async function listPhotosForSweeping(tx: Tx, orgId: string, jobIds: string[]): Promise<void> {
  const photos = await tx.db
    .selectFrom('photos')
    .select('file')
    .where('jobId', 'in', jobIds)
    .where('file', 'is not', null)
    .$narrowType<{ file: string }>()
    .execute();
  for (const rows of batches(photos.map(({ file }) => ({ file, orgId, deletedAt: tx.now })))) {
    await tx.db.insertInto('deletedPhotos').values(rows).execute();
  }
}
