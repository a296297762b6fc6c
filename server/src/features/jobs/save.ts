import { omit } from '@smart-home/domain/rules/omit';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import { missingFrom } from '../../db/rows';
import type { Tx } from '../../db/write';
import { recordChanges } from './changes';
import { changedColumns, taskColumns } from './rows';
import { savePairings } from './taskPairings';
import { removePhotos, savePhotos } from './taskPhotos';

/**
 * Stores the difference between a locked job and what a rule made of it: its own fields, tasks, photos, logs
 * and history. Pairings, move-ins and reviews are stored by their own features, which then call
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
  await savePairings(tx, before, after);
  for (const [position, entry] of after.history.entries()) {
    if (position < before.history.length) continue;
    await tx.db
      .insertInto('history')
      .values({ ...omit(entry, 'memberName'), jobId: after.id, position })
      .execute();
  }

  const { orgId } = await tx.db
    .selectFrom('jobs')
    .select('orgId')
    .where('id', '=', before.id)
    .executeTakeFirstOrThrow();
  await recordChanges(tx, orgId, [{ before, after }]);
}

async function saveTask(tx: Tx, before: Task, after: Task, reviewRound: number): Promise<void> {
  const changed = changedColumns(taskColumns(before), taskColumns(after));
  if (Object.keys(changed).length > 0) {
    await tx.db.updateTable('tasks').set(changed).where('id', '=', after.id).execute();
  }

  await savePhotos(tx, before, after, reviewRound);
  await saveLogs(tx, before, after);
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
