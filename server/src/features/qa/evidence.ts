import { upgradedTask } from '@smart-home/domain/rules/released';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { EvidenceLog } from '@smart-home/domain/schemas/qa';
import type { Task } from '@smart-home/domain/schemas/task';
import { wholeList } from '../../db/rows';
import type { Db } from '../../db/schema';
import type { Tx } from '../../db/write';
import { toReview } from '../jobs/load';
import { readNames } from '../organizations/queries';

/** Makes the tasks' photos outlive their removal, and gives the tasks as they are stored: without names. */
export async function keepEvidence(tx: Tx, jobId: string, tasks: Task[]): Promise<string> {
  const taskIds = tasks.filter(({ photos }) => photos.length > 0).map(({ id }) => id);
  if (taskIds.length > 0) {
    await tx.db
      .updateTable('photos')
      .set({ judged: 1 })
      .where('jobId', '=', jobId)
      .where('taskId', 'in', taskIds)
      .where('removedAt', 'is', null)
      .execute();
  }
  return JSON.stringify(tasks.map((task) => ({ ...task, completedByName: null })));
}

/** Keeps the tasks that a ruling sends back, as they were, so that the next review can show what changed. */
export async function keepSentBack(tx: Tx, before: JobDetail, after: JobDetail): Promise<void> {
  for (const { kind, taskId, round } of after.history.slice(before.history.length)) {
    if (kind !== 'sent_back') continue;
    const tasks = before.tasks.filter(({ id }) => id === taskId);
    const evidence = await keepEvidence(tx, before.id, tasks);
    await tx.db.insertInto('sentBack').values({ jobId: before.id, round, evidence }).execute();
  }
}

export async function readEvidenceLog(db: Db, jobId: string): Promise<EvidenceLog> {
  const parsed = <Row extends { evidence: string }>(row: Row): { row: Row; tasks: Task[] } => ({
    row,
    tasks: (JSON.parse(row.evidence) as Task[]).map(upgradedTask),
  });
  const reviews = (
    await db.selectFrom('reviews').selectAll().where('jobId', '=', jobId).orderBy('round').execute()
  ).map(parsed);
  const sentBack = (
    await db.selectFrom('sentBack').selectAll().where('jobId', '=', jobId).orderBy('round').execute()
  ).map(parsed);

  const nameOf = await readNames(db, [
    ...reviews.map(({ row }) => row.reviewerId),
    ...[...reviews, ...sentBack].flatMap(({ tasks }) => tasks.map(({ completedBy }) => completedBy)),
  ]);
  const named = (task: Task): Task => ({
    ...task,
    completedByName: task.completedBy && nameOf(task.completedBy),
  });
  return {
    ...wholeList(reviews.map(({ row, tasks }) => ({ ...toReview(row, nameOf), evidence: tasks.map(named) }))),
    sentBack: sentBack.map(({ row, tasks }) => ({ round: row.round, evidence: tasks.map(named) })),
  };
}
