import { applyEdit } from '@smart-home/domain/rules/edits';
import { withTasks } from '@smart-home/domain/rules/jobs';
import { hasFile } from '@smart-home/domain/rules/tasks';
import type { Edit } from '@smart-home/domain/schemas/edit';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { FastifyRequest } from 'fastify';
import { actorOf } from '../auth/caller';
import type { Context } from '../../context';
import type { Tx } from '../../db/write';
import { once } from '../../http/idempotency';
import { saveJob } from '../jobs/save';

/** Applies an installer's edit to a locked job, once, and gives the job as it then stands. */
export async function acceptEdit(
  context: Context,
  tx: Tx,
  request: FastifyRequest,
  job: JobDetail,
  edit: Edit,
): Promise<JobDetail> {
  let current = job;
  await once(context, tx, request, async () => {
    const edited = applyEdit(job, edit, actorOf(request.caller, tx));
    current = await saveJob(tx, job, edit.kind === 'submit' ? withoutMissingPhotos(edited) : edited);
  });
  return current;
}

// The reviewer must never be shown a photo whose file did not arrive.
function withoutMissingPhotos(job: JobDetail): JobDetail {
  const tasks = job.tasks.map((task) =>
    task.photos.every(hasFile) ? task : { ...task, photos: task.photos.filter(hasFile) },
  );
  return withTasks(job, tasks);
}
