import type { JobDetail } from '../schemas/job';
import { Refusal } from './refusal';

/**
 * A manager's word wins over work done before seeing it. A review and a send-back each raise the job's round.
 * A review outdates every earlier edit; a send-back only its own task's, and those of the whole job.
 */
function roundRefusal(job: JobDetail, seen: number, taskId?: string): Refusal | null {
  if (seen === job.reviewRound) return null;
  const sentBack = job.history.filter(({ kind, round }) => kind === 'sent_back' && round > seen);
  if (seen + sentBack.length !== job.reviewRound) {
    return new Refusal('stale_round', 'A manager reviewed this job in the meantime');
  }
  const cause = sentBack.find((entry) => !taskId || entry.taskId === taskId);
  if (!cause) return null;
  return new Refusal('stale_round', `${cause.memberName} sent “${cause.title}” back in the meantime`);
}

export function assertRound(job: JobDetail, seen: number, taskId?: string): void {
  const refusal = roundRefusal(job, seen, taskId);
  if (refusal) throw refusal;
}
