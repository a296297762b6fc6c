import type { HistoryEntry } from '../schemas/history';
import type { JobDetail } from '../schemas/job';
import type { Review } from '../schemas/review';
import type { Task } from '../schemas/task';
import type { Actor } from './tasks';

interface Happening extends Pick<HistoryEntry, 'kind' | 'reason'> {
  task?: Pick<Task, 'id' | 'title'>;
  /** For an entry about no task. */
  title?: string;
  /** A queued edit brings its own id, by which a repeat is known, and its own time. */
  id?: string;
  at?: string;
}

export function withHistory(job: JobDetail, { task, ...happening }: Happening, actor: Actor): JobDetail {
  const entry: HistoryEntry = {
    id: happening.id ?? String(job.history.length),
    kind: happening.kind,
    taskId: task?.id ?? null,
    title: task?.title ?? happening.title ?? null,
    reason: happening.reason,
    memberId: actor.memberId,
    memberName: actor.memberName,
    at: happening.at ?? actor.now,
    round: job.reviewRound,
  };
  return { ...job, history: [...job.history, entry] };
}

export function isInHistory(job: Pick<JobDetail, 'history'>, { id }: { id: string }): boolean {
  return job.history.some((entry) => entry.id === id);
}

export function latestEntry(
  job: Pick<JobDetail, 'history'>,
  kind: HistoryEntry['kind'],
  taskId: string,
): HistoryEntry | undefined {
  return job.history.filter((entry) => entry.kind === kind && entry.taskId === taskId).at(-1);
}

/** Reviews and exceptions together, oldest first. It goes by rounds, since phones' clocks differ. */
export function timeline({
  reviews,
  history,
}: Pick<JobDetail, 'reviews' | 'history'>): (Review | HistoryEntry)[] {
  return [...reviews, ...history].sort((a, b) => a.round - b.round);
}
