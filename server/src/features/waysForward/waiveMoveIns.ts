import { isMoveIn } from '@smart-home/domain/rules/taskTypes';
import { waive, waiveRefusal } from '@smart-home/domain/rules/waive';
import type { InTransaction } from '../../http/transaction';
import { lockSelection } from '../jobs/access';
import { eachJob } from '../jobs/load';
import { saveJob } from '../jobs/save';

/** Completes those of the jobs that wait only for a resident, and gives their ids. */
export async function waiveMoveIns(
  { tx, caller, actor }: InTransaction,
  jobIds: string[],
  reason: string,
): Promise<string[]> {
  const selected = await lockSelection(tx, caller.orgId, jobIds);
  const approved = selected.filter(({ status }) => status === 'approved').map(({ id }) => id);
  const closed: string[] = [];
  for await (const job of eachJob(tx.db, approved)) {
    const task = job.tasks.find(isMoveIn);
    if (!task || waiveRefusal(job, task)) continue;
    await saveJob(tx, job, waive(job, task.id, { reason, reviewRound: job.reviewRound }, actor));
    closed.push(job.id);
  }
  return closed;
}
