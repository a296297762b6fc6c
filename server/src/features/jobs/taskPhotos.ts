import type { Photo } from '@smart-home/domain/schemas/photo';
import type { Task } from '@smart-home/domain/schemas/task';
import { sql } from 'kysely';
import { groupBy, missingFrom } from '../../db/rows';
import type { Db } from '../../db/schema';
import type { Tx } from '../../db/write';

export async function loadPhotos(db: Db, jobIds: string[]): Promise<(taskId: string) => Photo[]> {
  const rows = await db
    .selectFrom('photos')
    .innerJoin('jobs', 'jobs.id', 'photos.jobId')
    .leftJoin('tasks as twinTask', (join) =>
      join.on('twinTask.id', '=', (eb) =>
        eb
          .selectFrom('photos as twin')
          .innerJoin('jobs as owner', 'owner.id', 'twin.jobId')
          .select('twin.taskId')
          .whereRef('twin.digest', '=', 'photos.digest')
          .whereRef('twin.taskId', '!=', 'photos.taskId')
          .whereRef('owner.orgId', '=', 'jobs.orgId')
          .where('twin.removedAt', 'is', null)
          .orderBy('twin.id')
          .limit(1),
      ),
    )
    .leftJoin('jobs as twinJob', 'twinJob.id', 'twinTask.jobId')
    .select(['photos.id', 'taskId', 'takenAt', 'uploadState', 'source', 'addedAt', 'digest'])
    .select(['twinJob.unitLabel', 'twinTask.title'])
    .where('photos.jobId', 'in', jobIds)
    .where('removedAt', 'is', null)
    .orderBy('photos.position')
    .execute();
  const photos = rows.map(({ source, addedAt, digest, unitLabel, title, ...photo }): Photo => ({
    ...photo,
    storageKey: photo.id,
    ...(source && { source }),
    ...(addedAt && { addedAt }),
    ...(digest && { digest }),
    ...(unitLabel && title && { alsoIn: { unitLabel, title } }),
  }));
  return groupBy(photos, ({ taskId }) => taskId);
}

export async function savePhotos(tx: Tx, before: Task, after: Task, reviewRound: number): Promise<void> {
  const { id: taskId, jobId } = after;
  await removePhotos(tx, missingFrom(after.photos, before.photos));
  for (const photo of after.photos.filter((photo) => !before.photos.includes(photo))) {
    const { id, takenAt, source = null, addedAt = null, digest = null } = photo;
    const uploadState = photo.uploadState === 'uploaded' ? 'uploaded' : 'pending';
    const state = { takenAt, source, addedAt, digest, uploadState, reviewRound, removedAt: null } as const;
    const position = sql<number>`(select count(*) from photos where "jobId" = ${jobId})`;
    // A photo that was removed and is announced again goes to the end of the list.
    const isListed = before.photos.some((other) => other.id === id);
    await tx.db
      .insertInto('photos')
      .values({ id, jobId, taskId, position, ...state })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(isListed ? state : { ...state, position })
          .where('photos.taskId', '=', taskId),
      )
      .execute();
  }
}

// The row stays, so that a repeated removal still finds its job and a review its evidence.
export async function removePhotos(tx: Tx, photos: Task['photos']): Promise<void> {
  if (photos.length === 0) return;
  const ids = photos.map(({ id }) => id);
  await tx.db.updateTable('photos').set({ removedAt: tx.now }).where('id', 'in', ids).execute();
}
