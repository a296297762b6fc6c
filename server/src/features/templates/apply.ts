import { randomUUID } from 'node:crypto';
import { hasStarted } from '@smart-home/domain/rules/jobs';
import { LIMITS } from '@smart-home/domain/rules/limits';
import { newTask } from '@smart-home/domain/rules/taskList';
import { unitName } from '@smart-home/domain/rules/wording';
import type { BulkOutcome } from '@smart-home/domain/schemas/job';
import type { Template } from '@smart-home/domain/schemas/template';
import { batches } from '../../db/rows';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { lockSelection } from '../jobs/access';
import { recordChanges } from '../jobs/changes';
import { taskColumns } from '../jobs/rows';

/** Appends copies of the template's tasks to each job that has not started. */
export async function applyTemplate(tx: Tx, template: Template, jobIds: string[]): Promise<BulkOutcome> {
  const selected = await lockSelection(tx, template.orgId, jobIds);
  const jobs = selected.filter((job) => !hasStarted(job));
  const added = template.tasks.length;
  const full = jobs.find(({ tasksTotal }) => tasksTotal + added > LIMITS.tasksPerJob);
  if (full)
    throw errors.invalid(`${unitName(full.unitLabel)} would have more than ${LIMITS.tasksPerJob} tasks`);

  const maker = { now: tx.now, newId: randomUUID };
  for (const batch of batches(jobs, Math.ceil(500 / added))) {
    const tasks = batch.flatMap((job) =>
      template.tasks.map((task, index) => taskColumns(newTask(job.id, job.tasksTotal + index, task, maker))),
    );
    await tx.db.insertInto('tasks').values(tasks).execute();
  }
  const changes = jobs.map((before) => ({
    before,
    after: { ...before, tasksTotal: before.tasksTotal + added },
  }));
  await recordChanges(tx, template.orgId, changes);
  return { applied: jobs.length, skipped: selected.length - jobs.length };
}
