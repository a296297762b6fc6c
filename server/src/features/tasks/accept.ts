import { applyEdit, type Edit } from '@smart-home/domain/edits/edit';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { InTransaction } from '../../http/transaction';
import { saveJob } from '../jobs/save';

/** Applies an installer's edit to a locked job. An edit that the job already holds saves nothing. */
export async function acceptEdit({ tx, actor }: InTransaction, job: JobDetail, edit: Edit): Promise<void> {
  const edited = applyEdit(job, edit, actor);
  if (edited !== job) await saveJob(tx, job, edited);
}
