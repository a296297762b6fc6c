import type { Readable } from 'node:stream';
import { findTask, isWorkable, withTask } from '@smart-home/domain/rules/jobs';
import { Refusal } from '@smart-home/domain/rules/refusal';
import { assertRound } from '@smart-home/domain/rules/rounds';
import type { Member } from '@smart-home/domain/schemas/account';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Photo } from '@smart-home/domain/schemas/photo';
import type { Context } from '../../context';
import { type Tx, write } from '../../db/write';
import { ApiError, errors } from '../../http/errors';
import { isDiskFull } from '../../http/faults';
import { rememberFile } from '../../http/idempotency';
import { assertMaySee, lockJob, lockJobFor } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { saveJob } from '../jobs/save';
import { discardFiles, photoFolder, type Stored, storeUpload } from './files';
import { findPhoto, type PhotoRecord } from './queries';

type Uploaded = Photo & { job: JobDetail };

/** Stores the file of an announced photo. The first file to arrive stays, and a repeat succeeds. */
export async function receivePhoto(
  context: Context,
  caller: Member,
  id: string,
  upload: Readable,
): Promise<Uploaded> {
  const announced = await findPhoto(context.db, id);
  assertMaySee(caller, announced, 'photo');
  const folder = photoFolder(context.settings.dataDir, caller.orgId);
  const stored = await storeUpload(folder, upload);
  try {
    const { job, unused } = await write(context, async (tx) => {
      const locked = await lockJobFor(tx, caller, announced.jobId);
      await rememberFile(tx, caller.id, id);
      return attach(tx, locked, id, stored);
    });
    if (unused) context.background.spawn('Discarding a photo', () => discardFiles(folder, unused));
    return {
      id,
      taskId: announced.taskId,
      storageKey: id,
      takenAt: announced.takenAt,
      uploadState: 'uploaded',
      job,
    };
  } catch (error) {
    // Only these are sure to have rolled back. After any other failure the database may name this file.
    if (error instanceof ApiError || error instanceof Refusal || isDiskFull(error))
      await discardFiles(folder, stored.file);
    throw error;
  }
}

async function attach(
  tx: Tx,
  job: JobDetail,
  id: string,
  { file, digest }: Stored,
): Promise<{ job: JobDetail; unused: string | null }> {
  const photo = await findPhoto(tx.db, id);
  if (!photo) throw errors.notFound('photo');
  if (photo.uploadState === 'uploaded') return { job, unused: file };
  assertRound(job, photo.reviewRound, photo.taskId);
  if (!isWorkable(job)) throw errors.wrongState('This job was submitted before the photo arrived');
  if (photo.removedAt) throw errors.notFound('photo');

  await tx.db.updateTable('photos').set({ file }).where('id', '=', id).execute();
  const task = findTask(job, photo.taskId);
  const photos = task.photos.map((other): Photo =>
    other.id === id ? { ...other, uploadState: 'uploaded', digest } : other,
  );
  await saveJob(tx, job, withTask(job, { ...task, photos }));
  await touchTwin(tx, photo, digest);
  return { job: await loadJob(tx.db, job.id), unused: photo.file };
}

/** A job that alone held this picture now shows `alsoIn`, so its version rises. With more, they show it already. */
async function touchTwin(tx: Tx, { orgId, jobId }: PhotoRecord, digest: string): Promise<void> {
  const [twin, another] = await tx.db
    .selectFrom('photos')
    .innerJoin('jobs', 'jobs.id', 'photos.jobId')
    .select('jobId')
    .distinct()
    .where((eb) => eb.and({ digest, orgId }))
    .where('jobId', '!=', jobId)
    .where('removedAt', 'is', null)
    .limit(2)
    .execute();
  if (twin && !another) await saveJob(tx, await lockJob(tx, twin.jobId));
}
