import { hasStarted } from '@smart-home/domain/rules/jobs';
import { LIMITS } from '@smart-home/domain/rules/limits';
import { unitName } from '@smart-home/domain/rules/wording';
import type { AppliedTemplate, Template } from '@smart-home/domain/schemas/template';
import { batches } from '../../db/rows';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { lockSelection } from '../jobs/access';
import { recordChanges } from '../jobs/changes';
import { taskColumns } from '../jobs/rows';
import { newTask } from '../jobs/taskList';

/** Appends copies of the template's tasks to each job that has not started. */
export async function applyTemplate(tx: Tx, template: Template, jobIds: string[]): Promise<AppliedTemplate> {
  const selected = await lockSelection(tx, template.orgId, jobIds);
  const jobs = selected.filter((job) => !hasStarted(job));
  const added = template.tasks.length;
  const full = jobs.find(({ tasksTotal }) => tasksTotal + added > LIMITS.tasksPerJob);
  if (full)
    throw errors.invalid(`${unitName(full.unitLabel)} would have more than ${LIMITS.tasksPerJob} tasks`);

  for (const batch of batches(jobs, Math.ceil(500 / added))) {
    const tasks = batch.flatMap((job) =>
      template.tasks.map((task, index) => taskColumns(newTask(job.id, job.tasksTotal + index, task, tx.now))),
    );
    const ids = batch.map(({ id }) => id);
    await tx.db.insertInto('tasks').values(tasks).execute();
    await tx.db
      .updateTable('jobs')
      .set((eb) => ({
        tasksTotal: eb('tasksTotal', '+', added),
        version: eb('version', '+', 1),
        updatedAt: tx.now,
      }))
      .where('id', 'in', ids)
      .execute();
  }
  const changes = jobs.map((before) => ({ before, after: { ...before, version: before.version + 1 } }));
  await recordChanges(tx, template.orgId, changes);
  return { applied: jobs.length, skipped: selected.length - jobs.length };
}
