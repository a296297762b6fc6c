import type { Photo } from '@smart-home/domain/schemas/photo';
import type { Task } from '@smart-home/domain/schemas/task';
import { sql } from 'kysely';
import { groupBy, missingFrom } from '../../db/rows';
import type { Db } from '../../db/schema';
import type { Tx } from '../../db/write';

export async function loadPhotos(db: Db, jobIds: string[]): Promise<(taskId: string) => Photo[]> {
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'taskId', 'id as storageKey', 'takenAt', 'uploadState'])
    .where('jobId', 'in', jobIds)
    .where('removedAt', 'is', null)
    .orderBy('position')
    .execute();
  return groupBy(photos, ({ taskId }) => taskId);
}

export async function savePhotos(tx: Tx, before: Task, after: Task, reviewRound: number): Promise<void> {
  const { id: taskId, jobId } = after;
  await removePhotos(tx, missingFrom(after.photos, before.photos));
  for (const photo of after.photos.filter((photo) => !before.photos.includes(photo))) {
    const { id, takenAt } = photo;
    const uploadState = photo.uploadState === 'uploaded' ? 'uploaded' : 'pending';
    const state = { takenAt, uploadState, reviewRound, removedAt: null } as const;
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
