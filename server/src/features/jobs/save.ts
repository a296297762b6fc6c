import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import { sql } from 'kysely';
import type { Tx } from '../../db/write';
import { recordChanges } from './changes';
import { changedColumns, taskColumns } from './rows';

/**
 * Stores the difference between a locked job and what a rule made of it: its own fields, tasks, photos and
 * troubleshooting logs. Pairings, move-ins and reviews are stored by their own features, which then call
 * this too, so that the job's version rises.
 */
export async function saveJob(tx: Tx, before: JobDetail, after = before): Promise<void> {
  for (const task of after.tasks) {
    const old = before.tasks.find(({ id }) => id === task.id);
    if (!old) await tx.db.insertInto('tasks').values(taskColumns(task)).execute();
    else if (old !== task) await saveTask(tx, old, task, after.reviewRound);
  }
  for (const task of missingFrom(after.tasks, before.tasks)) {
    await removePhotos(tx, task.photos);
    await tx.db.deleteFrom('tasks').where('id', '=', task.id).execute();
  }

  const { orgId } = await tx.db
    .selectFrom('jobs')
    .select('orgId')
    .where('id', '=', before.id)
    .executeTakeFirstOrThrow();
  await recordChanges(tx, orgId, [{ before, after }]);
}

function missingFrom<Item extends { id: string }>(list: Item[], candidates: Item[]): Item[] {
  return candidates.filter(({ id }) => !list.some((item) => item.id === id));
}

async function saveTask(tx: Tx, before: Task, after: Task, reviewRound: number): Promise<void> {
  const changed = changedColumns(taskColumns(before), taskColumns(after));
  if (Object.keys(changed).length > 0) {
    await tx.db.updateTable('tasks').set(changed).where('id', '=', after.id).execute();
  }

  await savePhotos(tx, before, after, reviewRound);
  await saveLogs(tx, before, after);
}

async function savePhotos(tx: Tx, before: Task, after: Task, reviewRound: number): Promise<void> {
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

async function saveLogs(tx: Tx, before: Task, after: Task): Promise<void> {
  for (const log of missingFrom(before.troubleshootLogs, after.troubleshootLogs)) {
    const position = after.troubleshootLogs.indexOf(log);
    await tx.db
      .insertInto('troubleshootLogs')
      .values({ ...log, jobId: after.jobId, position, stepsTried: JSON.stringify(log.stepsTried) })
      .execute();
  }
}

// The row stays, so that a repeated removal still finds its job and a review its evidence.
async function removePhotos(tx: Tx, photos: Task['photos']): Promise<void> {
  if (photos.length === 0) return;
  const ids = photos.map(({ id }) => id);
  await tx.db.updateTable('photos').set({ removedAt: tx.now }).where('id', 'in', ids).execute();
}
